import {fillByStages} from '@farestub/core/fareGrid';
import {hasFares, unpackRoute} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {Box, SegmentedControl} from '@mantine/core';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {Dialog} from '../../../components';
import {FareGrid} from '../grid/FareGrid';
import {GridFooter} from '../grid/GridFooter';
import {useCursor} from '../grid/useCursor';
import {routeTitle} from '../labels';
import {StageLine} from '../route/StageLine';

const Fares = ({route}: {route: PackedRoute}): ReactNode => {
  const fares = useMemo(() => {
    const grid = unpackRoute(route).fares;
    return route.fareMode === 'matrix'
      ? grid
      : fillByStages(grid, route, 'all');
  }, [route]);
  const cursor = useCursor(fares);
  return (
    <>
      <FareGrid stages={route.stages} fares={fares} cursor={cursor} />
      <GridFooter stages={route.stages} fares={fares} cell={cursor.cell} />
    </>
  );
};

/** A route as it will be once imported. */
export const RouteDialog = ({
  route,
  onClose,
}: {
  route: PackedRoute;
  onClose: () => void;
}): ReactNode => {
  const [part, setPart] = useState(hasFares(route) ? 'Fares' : 'Stages');
  return (
    <Dialog
      title={routeTitle(route)}
      size="62rem"
      centered={false}
      onClose={onClose}>
      <SegmentedControl
        aria-label="Part"
        data={['Stages', 'Fares']}
        value={part}
        onChange={setPart}
      />
      <Box mx="-lg" mb="-lg" mt="md">
        {part === 'Fares' ? (
          <Fares route={route} />
        ) : (
          <StageLine stages={route.stages} />
        )}
      </Box>
    </Dialog>
  );
};
