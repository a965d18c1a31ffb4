import {searchQuery} from '@farestub/core/api/paging';
import type {SearchQuery} from '@farestub/core/api/paging';
import {useSearchParams} from 'react-router';

export type UrlChanges = Record<string, string | number | null | undefined>;

/** The query string after `changes`. `null` drops a name, and any change goes back to the first page. */
export const withChanges = (
  search: string | URLSearchParams,
  changes: UrlChanges,
): URLSearchParams => {
  const next = new URLSearchParams(search);
  for (const [name, value] of Object.entries<UrlChanges[string]>({
    page: null,
    ...changes,
  })) {
    if (value === null || value === undefined) {
      next.delete(name);
    } else {
      next.set(name, String(value));
    }
  }
  return next;
};

/** Filters live in the address, so that a view can be reloaded, bookmarked and sent on. */
export const useUrlParams = (): [
  Partial<Record<string, string>>,
  (changes: UrlChanges) => void,
] => {
  const [params, setParams] = useSearchParams();
  return [
    Object.fromEntries(params),
    // The address bar is read afresh: a debounced caller holds an older render's params.
    changes =>
      setParams(withChanges(window.location.search, changes), {
        replace: true,
        preventScrollReset: true,
      }),
  ];
};

/** The one of `choices` that the address names, if any. */
export const choiceOf = <Choice extends string>(
  choices: readonly Choice[],
  named: string | undefined,
): Choice | undefined => choices.find(choice => choice === named);

export const PAGE_SIZE = 25;

/** The query of a list that is `Paged`, and may have a `SearchInput`. */
export const useListQuery = (): SearchQuery => {
  const [{page, search}] = useUrlParams();
  return {
    page: searchQuery.shape.page.safeParse(page).data ?? 1,
    pageSize: PAGE_SIZE,
    search,
  };
};
