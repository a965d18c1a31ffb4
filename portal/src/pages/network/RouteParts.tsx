import type {RouteDetails} from '@farestub/core/model';
import {Badge, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useFormat} from '../../hooks';
import classes from './RouteParts.module.css';

export const RouteCode = ({code}: {code: string}): ReactNode => (
  <span className={classes.code}>{code}</span>
);

interface Props {
  route: RouteDetails;
  hasFares: boolean;
}

/** How a route is priced, for a list. */
export const FareSummary = ({route, hasFares}: Props): ReactNode => {
  const {money} = useFormat();
  if (!hasFares) {
    return <Badge color="yellow">No fares</Badge>;
  }
  return route.fareMode === 'matrix' ? (
    'Fare grid'
  ) : (
    <>
      {money(route.baseFare)}
      <Text size="xs" c="dimmed">
        {route.perStageFare > 0
          ? `+ ${money(route.perStageFare)} a stage`
          : 'Any ride'}
      </Text>
    </>
  );
};
