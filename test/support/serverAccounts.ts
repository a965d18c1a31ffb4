import {currencyOf} from '@farestub/core/money';
import {randomBytes} from 'node:crypto';
import {hashPassword} from '../../server/src/auth/secrets';
import {issueToken} from '../../server/src/auth/tokens';
import type {Deps} from '../../server/src/deps';
import {createAdmin, createOperator} from '../../server/src/operators/create';
import {linkDevice} from '../../server/src/people/linkDevice';
import {createStaff} from '../../server/src/people/staff';

const PASSWORD = 'correct horse battery';

const unique = () => randomBytes(5).toString('hex');

/** Makes accounts with the server's own functions, sparing the HTTP steps. */
export const accountMakers = ({db, clock}: Pick<Deps, 'db' | 'clock'>) => {
  const passwordHash = hashPassword(PASSWORD);

  const makeOperator = async ({
    code = `OP${unique()}`.toUpperCase(),
    name = 'Bayline Transit',
    currency = 'PHP',
    timeZone = 'Asia/Manila',
    email = `admin.${unique()}@example.com`,
  } = {}) => {
    const now = clock.now();
    const operatorId = await createOperator(
      db,
      {code, name, currency: currencyOf(currency), timeZone},
      now,
    );
    const adminId = await createAdmin(
      db,
      {
        operatorId,
        email,
        name: 'Olive Admin',
        passwordHash: await passwordHash,
      },
      now,
    );
    return {
      id: operatorId,
      code,
      name,
      admin: {id: adminId, email, password: PASSWORD},
      adminToken: await issueToken(
        db,
        {kind: 'admin', operatorId, adminId},
        now,
      ),
    };
  };

  const makeStaff = async (
    operator: {id: string; code: string},
    {
      staffId = `C${unique()}`.toUpperCase(),
      name = 'Ana Reyes',
      role = 'conductor' as 'conductor' | 'driver',
      password = PASSWORD,
    } = {},
  ) => ({
    ...(await createStaff(db, operator.id, {staffId, name, role, password})),
    operatorId: operator.id,
    credentials: {operatorCode: operator.code, staffId, password},
  });

  const makeDevice = async (
    operator: {id: string; code: string},
    given: {staff?: Awaited<ReturnType<typeof makeStaff>>; id?: string} = {},
  ) => {
    const {staff = await makeStaff(operator), id = `D${unique()}`} = given;
    const device = {id, model: 'Test phone', appVersion: '1.0.0'};
    const {deviceKey, ...tokens} = await linkDevice(
      db,
      staff,
      device,
      clock.now(),
    );
    return {id, key: deviceKey, staff, ...tokens};
  };

  return {
    createOperator: makeOperator,
    createStaff: makeStaff,
    linkDevice: makeDevice,
  };
};

type Makers = ReturnType<typeof accountMakers>;
export type TestOperator = Awaited<ReturnType<Makers['createOperator']>>;
export type TestStaff = Awaited<ReturnType<Makers['createStaff']>>;
export type TestDevice = Awaited<ReturnType<Makers['linkDevice']>>;
