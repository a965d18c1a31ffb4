import {
  packedRouteSchema,
  passSchema,
  settingsSchema,
} from '@farestub/core/model';
import {samplePasses, sampleRoutes, sampleSettings} from './network';

test('the sample network obeys the rules that typed data does', () => {
  const passes = samplePasses('2027-01-07');
  expect(settingsSchema.parse(sampleSettings())).toEqual(sampleSettings());
  expect(packedRouteSchema.array().parse(sampleRoutes())).toEqual(
    sampleRoutes(),
  );
  expect(passSchema.array().parse(passes)).toEqual(passes);
});
