import type {TripDetail} from '@farestub/core/api/reports';
import {hasReached} from '@farestub/core/stages';
import {Box} from '@mantine/core';
import {useElementSize} from '@mantine/hooks';
import {IconBus, IconMapPinOff} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {EmptyState, Panel} from '../../components';
import {useFormat} from '../../hooks';
import classes from './TripPath.module.css';
import {fitPlaces, spacedOut} from './projection';
import type {Place, Point, Projection} from './projection';

export const PATH_HEIGHT = 440;
const MARGIN = 36;
const STOP_RADIUS = 12;
/** Stops closer than this stay unnumbered dots, so that the pings show between them. */
const NUMBER_GAP = 44;

interface PlacedStop extends Place {
  order: number;
  name: string;
}

const lineThrough = (points: Point[]): string =>
  points.map(({x, y}) => `${x},${y}`).join(' ');

const ScaleBar = ({metres, pixels}: Projection['scaleBar']): ReactNode => (
  <g transform={`translate(20 ${PATH_HEIGHT - 16})`}>
    <path className={classes.scale} d={`M0 -4V0H${pixels}V-4`} />
    <text x={pixels + 8}>
      {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
    </text>
  </g>
);

interface DrawingProps {
  trip: TripDetail;
  stops: PlacedStop[];
  projection: Projection;
}

const Drawing = ({trip, stops, projection}: DrawingProps): ReactNode => {
  const pings = trip.pings.map(projection.pointOf);
  const marks = stops.map(stop => ({...stop, ...projection.pointOf(stop)}));
  const numbered = spacedOut(
    [...marks.slice(0, 1), ...marks.slice(-1), ...marks],
    NUMBER_GAP,
  );
  const bus = trip.status === 'open' ? pings.at(-1) : undefined;
  const ring = (mark: (typeof marks)[number], radius: number): ReactNode => (
    <g key={mark.order} transform={`translate(${mark.x} ${mark.y})`}>
      <title>{mark.name}</title>
      <circle
        className={radius === STOP_RADIUS ? classes.stop : classes.dot}
        r={radius}
        data-reached={hasReached(trip, mark.order)}
      />
      {radius === STOP_RADIUS && (
        <text textAnchor="middle" dy="0.36em">
          {mark.order}
        </text>
      )}
    </g>
  );

  return (
    <>
      <polyline className={classes.route} points={lineThrough(marks)} />
      {marks.map(mark => ring(mark, 4))}
      <polyline className={classes.trail} points={lineThrough(pings)} />
      {/* One path of round-capped dots draws thousands of pings as one element. */}
      <path
        className={classes.pings}
        d={pings.map(({x, y}) => `M${x} ${y}h0`).join('')}
      />

      {numbered.map(mark => ring(mark, STOP_RADIUS))}
      {bus && (
        <g transform={`translate(${bus.x} ${bus.y})`}>
          <circle className={classes.bus} r={15} />
          <IconBus x={-9} y={-9} size={18} color="var(--fs-on-ink)" />
        </g>
      )}
      <ScaleBar {...projection.scaleBar} />
    </>
  );
};

/** A trip's GPS pings over its stops, to scale and with no map under them. */
export const TripPath = ({trip}: {trip: TripDetail}): ReactNode => {
  const {count} = useFormat();
  const {ref, width} = useElementSize();
  const stops = trip.stages.flatMap(({order, name, lat, lng}) =>
    lat === null || lng === null ? [] : [{order, name, lat, lng}],
  );
  const [first, ...others] = [...stops, ...trip.pings];
  const summary = `${count(trip.pings.length, 'GPS ping')} over ${count(stops.length, 'stop')}`;

  return (
    <Panel flush title="Path" description={`${summary}. North is up.`}>
      <Box ref={ref} className={classes.ground} h={PATH_HEIGHT}>
        {!first && (
          <EmptyState
            icon={IconMapPinOff}
            title="Nothing to draw"
            hint="The phone sent no position, and these stops have no coordinates."
          />
        )}
        {first && width > 2 * MARGIN && (
          <svg role="img" aria-label={summary} width="100%" height="100%">
            <Drawing
              trip={trip}
              stops={stops}
              projection={fitPlaces([first, ...others], {
                width,
                height: PATH_HEIGHT,
                margin: MARGIN,
              })}
            />
          </svg>
        )}
      </Box>
    </Panel>
  );
};
