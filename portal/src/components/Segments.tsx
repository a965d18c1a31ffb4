import {NativeSelect, SegmentedControl} from '@mantine/core';
import type {ComboboxItem} from '@mantine/core';
import type {ReactNode} from 'react';
import {choiceOf, useUrlParams} from '../hooks/useUrlParams';

interface Props {
  label: string;
  /** Its name in the address. */
  param: string;
  /** Labels by value. The first is the default, and is left out of the address. */
  options: Record<string, string>;
}

interface UrlChoice {
  'aria-label': string;
  data: ComboboxItem[];
  value: string | undefined;
  onChange: (value: string) => void;
}

const useUrlChoice = ({label, param, options}: Props): UrlChoice => {
  const [params, setParams] = useUrlParams();
  const values = Object.keys(options);
  return {
    'aria-label': label,
    data: Object.entries(options).map(([value, name]) => ({
      value,
      label: name,
    })),
    value: choiceOf(values, params[param]) ?? values[0],
    onChange: value => setParams({[param]: value === values[0] ? null : value}),
  };
};

export const Segments = (props: Props): ReactNode => (
  <SegmentedControl {...useUrlChoice(props)} style={{flexWrap: 'wrap'}} />
);

/** As `Segments`, for more options than fit side by side. */
export const FilterSelect = (props: Props): ReactNode => {
  const {onChange, ...choice} = useUrlChoice(props);
  return (
    <NativeSelect
      {...choice}
      onChange={event => onChange(event.currentTarget.value)}
    />
  );
};
