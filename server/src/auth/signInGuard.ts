import type {Request} from 'express';
import type {Database} from '../db/connect';
import {createPasswordQueue} from './passwordQueue';
import {createThrottle} from './throttle';

const WINDOW_S = 15 * 60;

// One queue per process, like the thread pool that it protects.
const verifyPassword = createPasswordQueue();

interface Attempt {
  /** The name that was typed, whether or not it exists. */
  account: string;
  request: Request;
  /** Set for a phone that showed its device token. */
  deviceKey?: number;
  password: string;
  passwordHash: string | undefined;
}

/**
 * Checks a password, and limits wrong ones. Right ones are not counted, so any
 * number of people can sign in from one address. A linked phone has counts of
 * its own, so nobody else's guessing can lock it out.
 */
export const createSignInGuard = (
  db: Database,
): ((attempt: Attempt) => Promise<boolean>) => {
  const limit = (name: string, tries: number) =>
    createThrottle(db, {name, limit: tries, windowS: WINDOW_S});
  const bySource = limit('signInSource', 1000);
  const byAccount = limit('signInAccount', 50);
  const byBoth = limit('signIn', 10);

  return async ({account, request, deviceKey, password, passwordHash}) => {
    const {ip, socket} = request;
    const source = deviceKey ? `device ${deviceKey}` : `address ${ip}`;
    const forAccount = async (step: 'check' | 'take'): Promise<void> => {
      await byBoth[step](`${source} ${account}`);
      if (!deviceKey) {
        await byAccount[step](account);
      }
    };
    await forAccount('check');
    await bySource.take(source);
    let matches: boolean;
    try {
      matches = await verifyPassword({password, passwordHash, socket});
    } catch (error) {
      // The password was not checked, so it does not count as a wrong one.
      await bySource.giveBack(source);
      throw error;
    }
    // Guesses sent together all pass the first check, so a right one checks again.
    await forAccount(matches ? 'check' : 'take');
    if (matches) {
      await bySource.giveBack(source);
    }
    return matches;
  };
};
