import {Linking} from 'react-native';
import {buildSettings, handset} from '../../test/doubles/handset';
import {runOn} from '../../test/doubles/system';
import {createClock} from './clock';
import {createDevice} from './device';
import {createHaptics} from './haptics';
import {createHttp} from './http';
import {createLocale} from './locale';

test('device: names the phone and opens its settings', async () => {
  runOn('ios');
  const device = createDevice();
  expect(device).toMatchObject({model: 'SM-A055F', appVersion: '1.2.3'});
  expect(await device.hardwareId()).toBe('dd96dec43fb81c97');
  await device.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('device: keeps the screen on until cancelled', () => {
  const cancel = createDevice().keepScreenOn();
  expect(handset.isScreenKeptOn).toBe(true);
  cancel();
  expect(handset.isScreenKeptOn).toBe(false);
});

test('locale: gives tags, number marks and the first currency', () => {
  const locale = createLocale();
  expect(locale.tags()).toEqual(['fil-PH', 'en-PH']);
  expect(locale.numberMarks()).toEqual({decimal: '.', grouping: ','});
  expect(locale.currencyCode()).toBe('PHP');
});

test('locale: Latin American Spanish keeps its region', () => {
  handset.tags = ['es-419'];
  expect(createLocale().tags()).toEqual(['es-419']);
});

test('haptics: plays an effect, and a broken vibrator stops no sale', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  createHaptics().play('success');
  expect(handset.vibrations).toEqual(['notificationSuccess']);
  handset.vibratorBroken = true;
  expect(() => createHaptics().play('tap')).not.toThrow();
});

test("http: takes https alone, and offers the build's address if it has one", () => {
  expect(createHttp()).toMatchObject({schemes: ['https'], defaultApiUrl: ''});
  buildSettings.API_URL = 'https://fares.example.com';
  expect(createHttp().defaultApiUrl).toBe('https://fares.example.com');
});

test('clock: a change of wall time moves neither timers nor monotonic time', () => {
  jest.useFakeTimers({now: 5_000_000});
  const clock = createClock();
  const [kept, cancelled] = [jest.fn(), jest.fn()];
  const startMs = clock.monotonicMs();
  clock.after(1000, kept);
  clock.after(1000, cancelled)();
  jest.setSystemTime(0);
  jest.advanceTimersByTime(1000);
  expect([clock.nowMs(), clock.monotonicMs() - startMs]).toEqual([1000, 1000]);
  expect(kept).toHaveBeenCalledTimes(1);
  expect(cancelled).not.toHaveBeenCalled();
  jest.useRealTimers();
});
