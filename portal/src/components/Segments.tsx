import {SegmentedControl} from '@mantine/core';
import type {ReactNode} from 'react';
import {choiceOf, useUrlParams} from '../hooks/useUrlParams';

interface Props {
  label: string;
  /** Its name in the address. */
  param: string;
  /** Labels by value. The first is the default, and is left out of the address. */
  options: Record<string, string>;
}

export const Segments = ({label, param, options}: Props): ReactNode => {
  const [params, setParams] = useUrlParams();
  const values = Object.keys(options);
  return (
    <SegmentedControl
      aria-label={label}
      data={Object.entries(options).map(([value, name]) => ({
        value,
        label: name,
      }))}
      value={choiceOf(values, params[param]) ?? values[0]}
      onChange={value =>
        setParams({[param]: value === values[0] ? null : value})
      }
      style={{flexWrap: 'wrap'}}
    />
  );
};
