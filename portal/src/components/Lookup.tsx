import {listRoutes} from '@farestub/core/api/network';
import {listStaff} from '@farestub/core/api/people';
import {Select} from '@mantine/core';
import type {ComboboxItem, SelectProps} from '@mantine/core';
import {useDebouncedValue} from '@mantine/hooks';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useRead} from '../api';
import {getClearButtonProps} from './clearButton';

const SOURCES = {route: listRoutes, staff: listStaff};
const OPTIONS_SHOWN = 30;
const PAUSE_MS = 150;

interface Props extends Omit<SelectProps, 'value' | 'onChange' | 'data'> {
  of: keyof typeof SOURCES;
  value: ComboboxItem | null;
  onChange: (chosen: ComboboxItem | null) => void;
}

/** Chooses one of thousands of routes or staff: the server does the searching. */
export const Lookup = ({of, value, onChange, ...rest}: Props): ReactNode => {
  const [typed, setTyped] = useState('');
  const [isWanted, setWanted] = useState(false);
  const [search] = useDebouncedValue(
    typed === value?.label ? '' : typed,
    PAUSE_MS,
  );
  const {data, failure} = useRead(
    SOURCES[of],
    isWanted ? {query: {search, page: 1, pageSize: OPTIONS_SHOWN}} : null,
  );
  const found = (data?.items ?? []).map(item => ({
    value: item.id,
    label:
      'code' in item
        ? `${item.code} · ${item.name}`
        : `${item.name} (${item.staffId})`,
  }));

  return (
    <Select
      {...rest}
      searchable
      // The chosen item must be among the data for its label to show.
      data={
        value
          ? [value, ...found.filter(item => item.value !== value.value)]
          : found
      }
      filter={() => found}
      value={value?.value ?? null}
      allowDeselect={false}
      onChange={(chosen, item) => onChange(chosen === null ? null : item)}
      onSearchChange={setTyped}
      onDropdownOpen={() => setWanted(true)}
      clearButtonProps={getClearButtonProps('Clear')}
      nothingFoundMessage={
        failure?.message ?? (data ? 'Nothing matches' : 'Loading…')
      }
    />
  );
};
