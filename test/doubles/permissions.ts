import {Platform} from 'react-native';
import {freshState, installNativeModule, nativeError, nextTurn} from './system';

/** Permissions go by their last word, such as `CAMERA`. */
export const permissions = freshState(() => ({
  granted: new Set(),
  userRefuses: new Set(),
  prompted: [],
  hasScreen: true,
  prompting: false,
}));

const nameOf = permission => permission.split('.').at(-1);

const check = async permission => {
  if (permission.includes('BLUETOOTH') && Platform.Version < 31) {
    return 'unavailable';
  }
  return permissions.granted.has(nameOf(permission)) ? 'granted' : 'denied';
};

const request = async permission => {
  const status = await check(permission);
  if (status !== 'denied') {
    return status;
  }
  if (!permissions.hasScreen) {
    throw nativeError('E_INVALID_ACTIVITY');
  }
  if (permissions.prompting) {
    return 'blocked';
  }
  const name = nameOf(permission);
  permissions.prompting = true;
  permissions.prompted.push(name);
  await nextTurn();
  permissions.prompting = false;
  if (!permissions.userRefuses.has(name)) {
    permissions.granted.add(name);
  }
  return check(permission);
};

installNativeModule('RNPermissions', {
  check,
  request,
  requestNotifications: async () => ({
    status: await request('POST_NOTIFICATIONS'),
    settings: {},
  }),
});
