import type {RouteGroup} from '@farestub/core/model';
import {sortNaturally} from '@farestub/core/text';
import type {ComboboxItem} from '@mantine/core';

export const routeTitle = ({
  code,
  name,
}: {
  code: string;
  name: string;
}): string => (code === name ? name : `${code} · ${name}`);

export const optionsOf = (labels: Record<string, string>): ComboboxItem[] =>
  Object.entries(labels).map(([value, label]) => ({value, label}));

/** The groups by name, after an option whose value is empty. */
export const groupOptions = (
  groups: RouteGroup[],
  blank: string,
): ComboboxItem[] => [
  {value: '', label: blank},
  ...sortNaturally(groups, group => group.name).map(({id, name}) => ({
    value: id,
    label: name,
  })),
];
