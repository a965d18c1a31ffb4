import type {TripRow} from '@farestub/core/api/reports';
import {Badge} from '@mantine/core';
import type {ReactNode} from 'react';

export const TripStatus = ({status}: Pick<TripRow, 'status'>): ReactNode =>
  status === 'open' ? (
    <Badge color="green">Under way</Badge>
  ) : (
    <Badge color="gray">Ended</Badge>
  );
