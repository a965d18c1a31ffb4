import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createSearch} from '@farestub/core/text';
import {Divider, EmptyState, SearchField} from '../../Components';
import {useListFromTop} from '../../hooks/useListFromTop';

const FITS_ON_SCREEN = 6;

interface Props<Item> {
  items: readonly Item[];
  searchLabel: string;
  /** Must keep its identity, or the items are indexed again. */
  textOf(item: NoInfer<Item>): string;
  keyOf(item: NoInfer<Item>): string;
  /** Under the last item. */
  footer?: ReactElement;
  children(item: NoInfer<Item>): ReactElement;
}

/** A list of any length, with a search field once it outgrows the screen. */
export const SearchList = <Item,>({
  items,
  searchLabel,
  textOf,
  keyOf,
  footer,
  children,
}: Props<Item>): ReactNode => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const searching = query !== '';
  const search = useMemo(
    () => (searching ? createSearch(items, textOf) : null),
    [items, searching, textOf],
  );
  const found = useMemo(() => search?.(query) ?? items, [items, query, search]);

  return (
    <>
      {(items.length > FITS_ON_SCREEN || typed !== '') && (
        <SearchField
          label={searchLabel}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <FlashList
        {...useListFromTop<Item>(query)}
        data={found}
        keyExtractor={keyOf}
        renderItem={({item}) => children(item)}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={searching ? null : footer}
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            title={t('settings.noMatch')}
            message={t('settings.noMatchAdvice')}
          />
        }
      />
    </>
  );
};

export const idOf = ({id}: {id: string}): string => id;
export const nameOf = ({name}: {name: string}): string => name;
export const codeAndName = ({
  code,
  name,
}: {
  code: string;
  name: string;
}): string => `${code} ${name}`;
