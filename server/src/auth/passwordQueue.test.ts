import {MAX_PENDING_CHECKS, createPasswordQueue} from './passwordQueue';

const createCheck = () => ({
  password: 'secret',
  passwordHash: 'hash',
  socket: {destroyed: false},
});

/** A queue with `checkCount` checks that stay pending until `resolveChecks` is called. */
const createBlockedQueue = checkCount => {
  let resolveChecks;
  const result = new Promise(resolve => (resolveChecks = () => resolve(true)));
  const comparePassword = jest.fn(() => result);
  const verifyPassword = createPasswordQueue(comparePassword);
  const pendingChecks = Promise.all(
    Array.from({length: checkCount}, () => verifyPassword(createCheck())),
  );
  return {verifyPassword, comparePassword, pendingChecks, resolveChecks};
};

test('hashes at most three passwords concurrently', async () => {
  const {comparePassword} = createBlockedQueue(20);
  await new Promise(setImmediate);
  expect([1, 2, 3]).toContain(comparePassword.mock.calls.length);
});

test('rejects a check immediately when the queue is full', async () => {
  const {verifyPassword} = createBlockedQueue(MAX_PENDING_CHECKS);
  await expect(verifyPassword(createCheck())).rejects.toMatchObject({
    status: 503,
  });
});

test('accepts checks again after a full queue drains', async () => {
  const {verifyPassword, pendingChecks, resolveChecks} =
    createBlockedQueue(MAX_PENDING_CHECKS);
  resolveChecks();
  await pendingChecks;
  expect(await verifyPassword(createCheck())).toBe(true);
});

test('skips the hash of a client that disconnected while queued', async () => {
  const {verifyPassword, comparePassword, resolveChecks} =
    createBlockedQueue(4);
  const check = createCheck();
  const result = verifyPassword(check);
  check.socket.destroyed = true;
  resolveChecks();
  await expect(result).rejects.toMatchObject({status: 503});
  expect(comparePassword).toHaveBeenCalledTimes(4);
});
