import type {Credentials} from '@farestub/core/api/phone';
import {toInstant} from '@farestub/core/time';
import {hashPassword} from '../../server/src/auth/secrets';
import type {Deps} from '../../server/src/deps';
import {savePass} from '../../server/src/network/passes';
import {saveRoute} from '../../server/src/network/routeStore';
import {writeSettings} from '../../server/src/network/settings';
import {editConfig} from '../../server/src/operators/configVersion';
import {createAdmin, createOperator} from '../../server/src/operators/create';
import {operators} from '../../server/src/operators/schema';
import {createStaff} from '../../server/src/people/staff';
import {samplePasses, sampleRoutes, sampleSettings} from '../sample/network';

const OPERATOR = {
  code: 'HABAGAT',
  name: 'Habagat Transit',
  timeZone: 'Asia/Manila',
};
const STAFF = [
  {staffId: 'C101', name: 'Ana Reyes', role: 'conductor'},
  {staffId: 'C102', name: 'Jomar Dizon', role: 'conductor'},
  {staffId: 'C103', name: 'Liza Peñaflor', role: 'conductor'},
  {staffId: 'D201', name: 'Ramon Bautista', role: 'driver'},
] as const;

export const SAMPLE_PASSWORD = 'habagat-test';
export const SAMPLE_ADMIN = {
  email: 'admin@habagat.example',
  name: 'Tess Villanueva',
};
export const SAMPLE_LOGINS: Credentials[] = STAFF.map(({staffId}) => ({
  operatorCode: OPERATOR.code,
  staffId,
  password: SAMPLE_PASSWORD,
}));

/**
 * Adds the sample operator, but only to a database without any, so that test
 * logins never land among real ones. Returns whether it did.
 */
export const seedSampleOperator = ({db, clock}: Deps): Promise<boolean> =>
  db.transaction(async tx => {
    if (await tx.$count(operators)) {
      return false;
    }
    const now = clock.now();
    const settings = sampleSettings();
    const {currency} = settings;
    const operatorId = await createOperator(tx, {...OPERATOR, currency}, now);
    const passwordHash = await hashPassword(SAMPLE_PASSWORD);
    await createAdmin(tx, {...SAMPLE_ADMIN, operatorId, passwordHash}, now);
    for (const member of STAFF) {
      await createStaff(tx, operatorId, {...member, password: SAMPLE_PASSWORD});
    }
    await editConfig(tx, operatorId, async edit => {
      await writeSettings(edit, settings);
      for (const route of sampleRoutes()) {
        await saveRoute(edit, {route, version: null}, now);
      }
      for (const pass of samplePasses(toInstant(now).slice(0, 10))) {
        await savePass(edit, {pass, version: null});
      }
    });
    return true;
  });
