import type {Services} from '../../../src/service/services';
import {samplePasses, sampleRoutes, sampleSettings} from '../../sample/network';

const joinById = <Item extends {id: string}>(
  held: Item[],
  added: Item[],
): Item[] => [
  ...new Map([...held, ...added].map(item => [item.id, item])).values(),
];

/** Adds the sample's routes, groups and passes to the phone's own, and takes its other settings. */
export const loadSampleNetwork = ({catalog, ledger}: Services): Promise<void> =>
  catalog.revise(({settings}) => {
    const sample = sampleSettings();
    return {
      fields: {
        settings: {...sample, groups: joinById(settings.groups, sample.groups)},
      },
      routes: sampleRoutes(),
      passes: samplePasses(ledger.today()),
    };
  });

/** Leaves the phone as a fresh install. */
export const resetPhone = async (): Promise<void> => {
  if (!confirm('Erase everything on this phone?')) {
    return;
  }
  // Removing the frame ends the app and closes its database.
  document.querySelector('iframe')?.remove();
  localStorage.clear();
  sessionStorage.clear();
  for (const {name = ''} of await indexedDB.databases()) {
    await new Promise(
      resolve => (indexedDB.deleteDatabase(name).onsuccess = resolve),
    );
  }
  location.reload();
};
