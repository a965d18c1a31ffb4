import type {AppStore} from '../redux/store';
import type {Catalog} from './catalog/catalog';
import type {Ledger} from './ledger/ledger';
import type {Localization} from './localization';
import type {Cancel, Ports} from './ports';

/** What every service is built on. */
export interface ServiceBase {
  ports: Ports;
  store: AppStore;
  ledger: Ledger;
  catalog: Catalog;
  localization: Localization;
  /** Registers a timer or subscription to end when the services stop. */
  onStop(cancel: Cancel): void;
}
