import {gps, raise, standAt} from '../../test/doubles/geolocation';
import {permissions} from '../../test/doubles/permissions';
import {nextTurn, runOn} from '../../test/doubles/system';
import {createLocation} from './location';

const cancels = [];
afterEach(() => cancels.splice(0).forEach(cancel => cancel()));

const watch = location => {
  const fixes = [];
  const onError = jest.fn();
  const cancel = location.watch(fix => fixes.push(fix), onError);
  cancels.push(cancel);
  return {fixes, onError, cancel};
};

test('a standing bus gives repeated, precise fixes, and no invalid one', () => {
  const {fixes} = watch(createLocation());
  standAt(14.6, 121, 8);
  standAt(14.6, 121, 8);
  standAt(0, 0, -1);
  expect(fixes).toEqual(Array(2).fill({lat: 14.6, lng: 121, accuracyM: 8}));
  expect(gps.config).toMatchObject({
    locationProvider: 'android',
    skipPermissionRequests: true,
  });
});

test('overlapping watches keep their own fixes, and the last one stops the GPS', () => {
  const location = createLocation();
  const [trip, editor] = [watch(location), watch(location)];
  trip.cancel();
  const restarted = watch(location);
  editor.cancel();
  standAt(14.6, 121, 8);
  expect([trip, editor, restarted].map(({fixes}) => fixes.length)).toEqual([
    0, 0, 1,
  ]);
  restarted.cancel();
  expect(gps.observing).toBeNull();
});

test('a watch begun with location off fails, and a new one revives both', async () => {
  const location = createLocation();
  gps.on = false;
  const dead = watch(location);
  await nextTurn();
  expect(dead.onError).toHaveBeenCalledTimes(1);
  gps.on = true;
  const fresh = watch(location);
  standAt(14.6, 121, 8);
  expect([dead.fixes.length, fresh.fixes.length]).toEqual([1, 1]);
});

test('a passing loss of signal is no error', () => {
  const {onError} = watch(createLocation());
  raise('TIMEOUT');
  expect(onError).not.toHaveBeenCalled();
});

test('approximate location counts as denied', async () => {
  permissions.userRefuses.add('ACCESS_FINE_LOCATION');
  expect(await createLocation().requestPermission()).toBe('denied');
  expect(permissions.granted).toContain('ACCESS_COARSE_LOCATION');
});

test('an iPhone is asked for location while in use', async () => {
  runOn('ios');
  expect(await createLocation().requestPermission()).toBe('granted');
  expect(permissions.prompted).toEqual(['LOCATION_WHEN_IN_USE']);
});
