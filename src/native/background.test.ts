import {AppRegistry, AppState} from 'react-native';
import {service} from '../../test/doubles/backgroundActions';
import '../../test/doubles/geolocation';
import {permissions} from '../../test/doubles/permissions';
import {nextTurn} from '../../test/doubles/system';
import {createBackground} from './background';
import {createLocation} from './location';

const NOTICE = {title: 'Trip open', text: 'R1 Market'};

let background;
beforeEach(() => {
  AppState.currentState = 'active';
  permissions.granted.add('ACCESS_FINE_LOCATION');
  background = createBackground(createLocation());
});
afterEach(() => background.stop());

test('the service matches the manifest, and its task lasts until it is stopped', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const onEnd = jest.fn();
  await background.start(NOTICE);
  const [, provideTask] = register.mock.lastCall;
  provideTask()().then(onEnd);
  await nextTurn();
  expect(service.notice).toBe('Trip open: R1 Market');
  expect(onEnd).not.toHaveBeenCalled();
  await background.stop();
  await nextTurn();
  expect(service.notice).toBeNull();
  expect(onEnd).toHaveBeenCalled();
});

test('it is not started without location permission', async () => {
  permissions.granted.clear();
  await expect(background.start(NOTICE)).rejects.toThrow('location permission');
});

test('a start requested in the background takes effect in the foreground', async () => {
  AppState.currentState = 'background';
  permissions.granted.add('POST_NOTIFICATIONS');
  const startPromise = background.start(NOTICE);
  await nextTurn();
  AppState.currentState = 'active';
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('active');
  await startPromise;
  expect(service.starts).toBe(1);
});

test('it runs when notifications are refused', async () => {
  permissions.userRefuses.add('POST_NOTIFICATIONS');
  await background.start(NOTICE);
  expect(permissions.prompted).toEqual(['POST_NOTIFICATIONS']);
  expect(service.starts).toBe(1);
});

test('a second start changes the notice and leaves no task behind', async () => {
  await background.start(NOTICE);
  await background.start({...NOTICE, text: 'R2 Harbour'});
  expect(service).toEqual({starts: 1, notice: 'Trip open: R2 Harbour'});
});
