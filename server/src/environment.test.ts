import {readEnvironment} from './environment';

test.each([
  [undefined, 'loopback'],
  ['2', 2],
  ['loopback, 10.0.0.0/8,::1', 'loopback, 10.0.0.0/8,::1'],
])('TRUST_PROXY=%s is read as %j', (value, expected) => {
  const {TRUST_PROXY} = readEnvironment({
    DATABASE_URL: 'postgres://localhost/farestub',
    TRUST_PROXY: value,
  });
  expect(TRUST_PROXY).toBe(expected);
});
