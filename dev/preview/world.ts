import {createClock} from '../../src/native/clock';
import {createStorage} from '../../src/native/storage';
import type {Cancel, Ports} from '../../src/service/ports';
import type {Services} from '../../src/service/services';
import {createBrowserStandIns} from '../standins/browser';
import type {Requests} from '../standins/browser';
import {createCameraStandIn} from '../standins/camera';
import type {CameraStandIn} from '../standins/camera';
import {createCryptoStandIn} from '../standins/crypto';
import {createFilesStandIn} from '../standins/files';
import {createLocationStandIn} from '../standins/location';
import type {LocationStandIn} from '../standins/location';
import {createNetworkStandIn} from '../standins/network';
import type {NetworkStandIn} from '../standins/network';
import {createPrinterStandIn} from '../standins/printer';
import type {PrinterStandIn} from '../standins/printer';
import {createPushStandIn} from '../standins/push';
import type {PushStandIn} from '../standins/push';

interface Switched {
  printer: PrinterStandIn;
  network: NetworkStandIn;
  gps: LocationStandIn;
  camera: CameraStandIn;
}

export type Switches = {
  [Name in keyof Switched]: ReturnType<Switched[Name]['mode']>;
};

/** Everything around the app in the preview. */
export interface World extends Switched {
  ports: Ports;
  push: PushStandIn;
  requests: Requests;
  /** The switches stay as they are over a reload, as the real world would. */
  set(switches: Partial<Switches>): void;
  subscribe(listener: () => void): Cancel;
}

export interface Preview {
  services: Services;
  world: World;
}

declare global {
  interface Window {
    /** Set in the phone's frame and in the page around it, once the app has launched. */
    farestub?: Preview;
  }
}

const SAVED_SWITCHES = 'switches';

const savedSwitches = (): Partial<Switches> =>
  JSON.parse(sessionStorage.getItem(SAVED_SWITCHES) ?? '{}');

export const createWorld = (): World => {
  const clock = createClock();
  const browser = createBrowserStandIns();
  const printer = createPrinterStandIn();
  const network = createNetworkStandIn();
  const gps = createLocationStandIn(clock);
  const camera = createCameraStandIn();
  const push = createPushStandIn();
  const listeners = new Set<() => void>();
  const notify = (): void => listeners.forEach(listener => listener());

  const set: World['set'] = switches => {
    sessionStorage.setItem(
      SAVED_SWITCHES,
      JSON.stringify({...savedSwitches(), ...switches}),
    );
    printer.setMode(switches.printer ?? printer.mode());
    network.setMode(switches.network ?? network.mode());
    gps.setMode(switches.gps ?? gps.mode());
    camera.setMode(switches.camera ?? camera.mode());
    notify();
  };
  set(savedSwitches());
  printer.subscribe(notify);

  return {
    printer,
    network,
    gps,
    camera,
    push,
    requests: browser.requests,
    set,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    ports: {
      ...browser.ports,
      clock,
      storage: createStorage(),
      crypto: createCryptoStandIn(),
      files: createFilesStandIn(),
      printer: printer.port,
      network: network.port,
      location: gps.port,
      camera: camera.port,
      push: push.port,
      http: {
        fetch: network.fetch,
        defaultApiUrl: `${location.origin}/api`,
        schemes: ['http', 'https'],
      },
    },
  };
};
