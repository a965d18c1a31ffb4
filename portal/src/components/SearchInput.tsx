import {CloseButton, TextInput} from '@mantine/core';
import {useDebouncedCallback, useDidUpdate} from '@mantine/hooks';
import {IconSearch} from '@tabler/icons-react';
import {useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useUrlParams} from '../hooks/useUrlParams';

const PAUSE_MS = 200;
const MAX_LENGTH = 80;

/** Keeps what is typed in the address, as `search`. */
export const SearchInput = ({label}: {label: string}): ReactNode => {
  const [{search = ''}, setParams] = useUrlParams();
  const [typed, setTyped] = useState(search);
  const field = useRef<HTMLInputElement>(null);
  const publish = useDebouncedCallback(
    (value: string) => setParams({search: value.trim() || null}),
    PAUSE_MS,
  );
  const change = (value: string): void => {
    setTyped(value);
    publish(value);
  };

  useDidUpdate(() => {
    if (document.activeElement !== field.current) {
      setTyped(search);
    }
  }, [search]);

  return (
    <TextInput
      ref={field}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={typed}
      maxLength={MAX_LENGTH}
      onChange={event => change(event.currentTarget.value)}
      leftSection={<IconSearch size={18} aria-hidden />}
      rightSection={
        typed && <CloseButton aria-label="Clear" onClick={() => change('')} />
      }
      flex="1 1 14rem"
      maw="22rem"
    />
  );
};
