import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

// In order of preference: the headless shell has no browser UI to start for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const findExecutableOnPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(existsSync);

/** Playwright's launch options for the machine's own Chromium. */
export const chromiumOptions = () => {
  const executablePath = process.env.CHROMIUM_PATH || findExecutableOnPath();
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update'],
  };
};
