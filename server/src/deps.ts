import type {Logger} from 'pino';
import type {Database} from './db/connect';
import type {Mailer} from './mail/mailer';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface AppSettings {
  /** Where people reach this server, without a closing slash. */
  publicUrl: string;
  /** Express's `trust proxy`: a count of proxies, or their addresses. */
  trustProxy: number | string;
  /** The limit for each phone, administrator and API key, per process. */
  requestsPerMinute: number;
  /** The portal's built files. */
  portalDir: string;
}

/** Everything outside the app that it uses. Entry points hand these in. */
export interface Deps {
  db: Database;
  logger: Logger;
  /** `null` when no mail server is set. */
  mailer: Mailer | null;
  clock: Clock;
  settings: AppSettings;
}
