import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

/** Playwright's launch options for the machine's own Chromium. */
export const chromiumOptions = () => {
  const executablePath = process.env.CHROMIUM_PATH || onPath();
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
