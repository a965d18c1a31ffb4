import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {AppState, Platform} from 'react-native';
import {permissions} from './permissions';
import {freshState, installNativeModule, nativeError} from './system';

const MAIN = join(__dirname, '../../android/app/src/main');
const manifest = readFileSync(join(MAIN, 'AndroidManifest.xml'), 'utf8');

export const service = freshState(() => ({notice: null, starts: 0}));

const mayStart = ({foregroundServiceType = []}) =>
  AppState.currentState !== 'background' &&
  permissions.granted.has('ACCESS_FINE_LOCATION') &&
  [
    `foregroundServiceType="${foregroundServiceType.join('|')}"`,
    'permission.FOREGROUND_SERVICE_LOCATION',
    'permission.WAKE_LOCK',
  ].every(text => manifest.includes(text));

const show = ({taskTitle, taskDesc}) =>
  (service.notice = `${taskTitle}: ${taskDesc}`);

installNativeModule('RNBackgroundActions', {
  async start(options) {
    const {type, name} = options.taskIcon;
    if (!existsSync(join(MAIN, 'res', type, `${name}.xml`))) {
      throw nativeError('EUNSPECIFIED', 'Task icon not found');
    }
    // Android refuses later, inside the service, so this resolves either way.
    if (Platform.OS === 'ios' || mayStart(options)) {
      service.starts += 1;
      show(options);
    }
  },
  updateNotification: async options => show(options),
  stop: async () => (service.notice = null),
});
