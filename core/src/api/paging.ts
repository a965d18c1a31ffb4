import {z} from 'zod';
import {LIMITS, text} from '../model';

export const MAX_PAGE_SIZE = 200;

/** The query of a paged list. Pages count from 1. */
export const pageQuery = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** `search` keeps the rows that hold every word, whatever its case or accents. */
export const searchQuery = pageQuery.extend({
  search: text(LIMITS.nameLength).optional(),
});
export type SearchQuery = z.infer<typeof searchQuery>;

export interface Page<Item> {
  items: Item[];
  /** Over all pages. */
  total: number;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; total: z.ZodInt}> =>
  z.object({items: z.array(item), total: z.int()});
