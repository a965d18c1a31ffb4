import {nameKey, shorten} from '../../import/cells';
import {entryOf} from '../../import/collections';
import {readCoordinates} from '../../import/coordinates';
import {LIMITS} from '../../model';
import type {Stop} from '../../model';
import {readById} from './feed';
import type {Feed} from './feed';

export interface FeedStop extends Omit<Stop, 'radiusM'> {
  id: string;
  zone: string;
}

/** Looks stops up by id. A platform takes from its station whatever it lacks. */
export const readStops = (feed: Feed): ((id: string) => FeedStop | null) => {
  const rows = readById(feed, 'stops.txt', field => ({
    name: field('stop_name'),
    lat: field('stop_lat'),
    lng: field('stop_lon'),
    zone: field('zone_id'),
    parent: field('parent_station'),
  }));
  const {warn} = feed.reportOn('stops.txt');

  const spellings = new Map<string, string>();
  rows.forEach(({zone, row}) => {
    const other = entryOf(spellings, nameKey(zone), () => zone);
    if (other !== zone) {
      warn('zonesAlike', {zone, other}, row);
    }
  });

  const resolve = (id: string): FeedStop | null => {
    const own = rows.get(id);
    if (!own) {
      return null;
    }
    const station = (own.parent && rows.get(own.parent)) || own;
    const name = shorten(own.name || station.name || id, LIMITS.nameLength);
    const {lat, lng, row} = own.lat || own.lng ? own : station;
    return {
      id,
      name,
      zone: own.zone || station.zone,
      ...readCoordinates({name, lat, lng}, row, warn),
    };
  };

  const stops = new Map<string, FeedStop | null>();
  return id => entryOf(stops, id, () => resolve(id));
};
