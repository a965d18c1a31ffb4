import type {PageQuery} from '@farestub/core/api/paging';
import {codeKey, searchKey} from '@farestub/core/text';
import {and, sql} from 'drizzle-orm';
import type {SQL, SQLWrapper} from 'drizzle-orm';

export const offsetOf = ({page, pageSize}: PageQuery): number =>
  (page - 1) * pageSize;

/** What a row is searched by. Its code matches with or without its dashes. */
export const searchTextOf = (code: string, words: string): string =>
  searchKey(`${code} ${codeKey(code)} ${words}`);

export const holdsEveryWord = (
  searchText: SQLWrapper,
  search = '',
): SQL | undefined =>
  and(
    ...(searchKey(search).match(/[^\s-]+/g) ?? []).map(
      word => sql`strpos(${searchText}, ${word}) > 0`,
    ),
  );
