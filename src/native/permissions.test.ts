import {permissions} from '../../test/doubles/permissions';
import {checkAccess, requestAccess} from './permissions';

const CAMERA = 'android.permission.CAMERA';

test('two requests at once are both put to the user', async () => {
  const answers = await Promise.all([
    requestAccess([CAMERA]),
    requestAccess(['android.permission.BLUETOOTH_SCAN']),
  ]);
  expect(answers).toEqual(['granted', 'granted']);
});

test('a check shows no prompt', async () => {
  expect(await checkAccess([CAMERA])).toBe('denied');
  expect(permissions.prompted).toEqual([]);
});
