import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import type {Page} from '@farestub/core/api/paging';
import {Divider, Loaded} from '../../../Components';
import {useReport} from './useReport';

const FIRST_PAGE = 30;

interface Props<Item> {
  load(limit: number): Promise<Page<Item>>;
  keyOf(item: Item): string;
  empty: ReactNode;
  children(item: Item): ReactElement;
}

/** The newest items, reaching twice as far back each time that its end comes near. */
export const PagedList = <Item,>({
  load,
  keyOf,
  empty,
  children,
}: Props<Item>): ReactNode => {
  const [limit, setLimit] = useState(FIRST_PAGE);
  return (
    <Loaded loader={useReport(() => load(limit), [limit])}>
      {({items, total}) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlashList
            data={items}
            keyExtractor={keyOf}
            ItemSeparatorComponent={Divider}
            onEndReachedThreshold={1}
            onEndReached={() =>
              items.length < total && setLimit(items.length * 2)
            }
            renderItem={({item}) => children(item)}
          />
        )
      }
    </Loaded>
  );
};
