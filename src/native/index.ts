import type {Ports} from '../service/ports';
import {createBackground} from './background';
import {createCamera} from './camera';
import {createClock} from './clock';
import {createCrypto} from './crypto';
import {createDevice} from './device';
import {createFiles} from './files';
import {createHaptics} from './haptics';
import {createHttp} from './http';
import {createLocale} from './locale';
import {createLocation} from './location';
import {createNetwork} from './network';
import {createPrinter} from './printer';
import {createSecrets} from './secrets';
import {createStorage} from './storage';

/** The phone's own ports. There is no push channel: configuration comes with each sync. */
export const createNativePorts = (): Ports => {
  const location = createLocation();
  return {
    storage: createStorage(),
    secrets: createSecrets(),
    crypto: createCrypto(),
    device: createDevice(),
    locale: createLocale(),
    clock: createClock(),
    haptics: createHaptics(),
    printer: createPrinter(),
    location,
    background: createBackground(location),
    network: createNetwork(),
    http: createHttp(),
    camera: createCamera(),
    files: createFiles(),
  };
};
