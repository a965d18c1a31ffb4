import type {FareMatrix, Stop} from '@farestub/core/model';
import {stageName} from '@farestub/core/stages';
import type {Ride} from '@farestub/core/stages';
import {Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useFormat} from '../../../hooks';
import classes from './FareGrid.module.css';

const LEGEND = [
  {kind: 'own', sample: '13', meaning: 'Set'},
  {kind: 'mirrored', sample: '13', meaning: 'Same as the other way'},
  {kind: 'missing', sample: '–', meaning: 'Missing'},
];

interface Props {
  stages: readonly Stop[];
  fares: FareMatrix;
  cell: Ride;
}

/** The cursor's ride in full, since the headings cut long names short, and a key to the cells. */
export const GridFooter = ({
  stages,
  fares,
  cell: {fromOrder, toOrder},
}: Props): ReactNode => {
  const {money} = useFormat();
  const fare = fares.fare(fromOrder, toOrder);
  return (
    <Group px="lg" py="sm" gap="sm" justify="space-between">
      <Text size="sm" flex="1 1 16rem" miw={0}>
        {stageName(stages, fromOrder)}
        {fromOrder !== toOrder && (
          <>
            {` → ${stageName(stages, toOrder)}: `}
            <b>{fare === null ? 'Fare not set' : money(fare)}</b>
          </>
        )}
      </Text>
      <Group gap="md" fz="xs" c="dimmed">
        {LEGEND.map(({kind, sample, meaning}) => (
          <Group key={kind} gap={6}>
            <span className={classes.swatch} data-kind={kind} aria-hidden>
              {sample}
            </span>
            {meaning}
          </Group>
        ))}
      </Group>
    </Group>
  );
};
