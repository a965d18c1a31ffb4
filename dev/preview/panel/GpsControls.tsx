import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {selectTariff, selectTrip} from '../../../src/redux/ledgerSlice';
import type {Preview} from '../world';
import {useAppState} from './useAppState';

interface Point {
  lat: number;
  lng: number;
}

const MANILA: Point = {lat: 14.5995, lng: 120.9842};
const FIX_INTERVAL_MS = 500;
/** Where a leg's fixes fall: on the way, then waiting at its stop. */
const ALONG_A_LEG = [0.2, 0.4, 0.6, 0.8, 1, 1, 1, 1, 1, 1];

const driveThrough = (stops: Point[]): Point[] =>
  stops.flatMap((to, index) => {
    const from = stops[index - 1];
    return from
      ? ALONG_A_LEG.map(share => ({
          lat: from.lat + (to.lat - from.lat) * share,
          lng: from.lng + (to.lng - from.lng) * share,
        }))
      : [to];
  });

export const GpsControls = ({services, world}: Preview): ReactNode => {
  const tariff = useAppState(services, selectTariff);
  const reverse = useAppState(
    services,
    state => selectTrip(state)?.direction === 'reverse',
  );
  const [order, setOrder] = useState(0);
  const [drive, setDrive] = useState<Point[] | null>(null);

  useEffect(
    () =>
      drive
        ? world.gps.play(drive, FIX_INTERVAL_MS, () => setDrive(null))
        : undefined,
    [drive, world],
  );

  const stages = (tariff?.route.stages ?? []).flatMap(({lat, lng, ...stage}) =>
    lat === null || lng === null ? [] : [{...stage, lat, lng}],
  );
  if (reverse) {
    stages.reverse();
  }
  const chosen = stages.find(stage => stage.order === order) ?? stages[0];

  const startDriving = (): void => {
    const current =
      selectTrip(services.store.getState())?.currentStageOrder ?? 0;
    setDrive(
      driveThrough(
        stages.filter(stage =>
          reverse ? stage.order <= current : stage.order >= current,
        ),
      ),
    );
  };

  return (
    <>
      <div className="line">
        <select
          aria-label="Stage"
          disabled={!chosen}
          value={chosen?.order}
          onChange={event => setOrder(Number(event.target.value))}>
          {!chosen && (
            <option>
              {tariff ? 'No stage has coordinates' : 'Manila (no open trip)'}
            </option>
          )}
          {stages.map(stage => (
            <option key={stage.order} value={stage.order}>
              {stage.order}. {stage.name}
            </option>
          ))}
        </select>
        <button
          type="button"
          title="Two fixes in a row reach a stage"
          onClick={() => world.gps.sendFix(chosen ?? MANILA)}>
          Drop a fix
        </button>
      </div>
      <button
        type="button"
        disabled={!chosen && !drive}
        onClick={drive ? () => setDrive(null) : startDriving}>
        {drive ? 'Stop driving' : 'Drive the route'}
      </button>
    </>
  );
};
