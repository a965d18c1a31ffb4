import {Mutex} from 'async-mutex';
import {
  checkMultiple,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {Permission as SystemPermission} from 'react-native-permissions';
import type {Permission} from '../service/ports';

/** Android refuses a request, unseen, while another's prompt is showing. */
const prompts = new Mutex();

export const checkAccess = async (
  needed: SystemPermission[],
): Promise<Permission> =>
  Object.values(await checkMultiple(needed)).every(
    status => status === 'granted',
  )
    ? 'granted'
    : 'denied';

/** `alongside` joins the prompt, and its answer doesn't count. */
export const requestAccess = async (
  needed: SystemPermission[],
  alongside: SystemPermission[] = [],
): Promise<Permission> => {
  if ((await checkAccess(needed)) === 'granted') {
    return 'granted';
  }
  // A request rejects when the app has no screen to show it on.
  return prompts
    .runExclusive(() => requestMultiple([...needed, ...alongside]))
    .then(
      () => checkAccess(needed),
      () => 'denied',
    );
};

export const offerNotifications = async (): Promise<void> => {
  await prompts.runExclusive(() => requestNotifications());
};
