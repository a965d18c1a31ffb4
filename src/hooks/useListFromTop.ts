import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef} from 'react';
import type {Ref} from 'react';

const NOT_ANCHORED = {disabled: true};

type ListProps<Item> = {ref: Ref<FlashListRef<Item>>} & Pick<
  FlashListProps<Item>,
  'maintainVisibleContentPosition' | 'keyboardShouldPersistTaps'
>;

/** Props for a FlashList that returns to its top when `subject` changes, as search results do. */
export const useListFromTop = <Item>(subject: unknown): ListProps<Item> => {
  const ref = useRef<FlashListRef<Item>>(null);
  const shown = useRef(subject);
  useLayoutEffect(() => {
    if (shown.current !== subject) {
      shown.current = subject;
      ref.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [subject]);
  return {
    ref,
    maintainVisibleContentPosition: NOT_ANCHORED,
    keyboardShouldPersistTaps: 'handled',
  };
};
