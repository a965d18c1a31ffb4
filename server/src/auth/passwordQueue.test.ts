import {MAX_PENDING_CHECKS, createPasswordQueue} from './passwordQueue';

const createCheck = () => ({
  password: 'secret',
  passwordHash: 'hash',
  socket: {destroyed: false},
});

/** A queue with `checkCount` checks that stay pending until `release` is called. */
const createBlockedQueue = checkCount => {
  let release;
  const result = new Promise(resolve => (release = () => resolve(true)));
  const comparePassword = jest.fn(() => result);
  const verifyPassword = createPasswordQueue(comparePassword);
  const pending = Promise.all(
    Array.from({length: checkCount}, () => verifyPassword(createCheck())),
  );
  return {verifyPassword, comparePassword, pending, release};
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
  const {verifyPassword, pending, release} =
    createBlockedQueue(MAX_PENDING_CHECKS);
  release();
  await pending;
  expect(await verifyPassword(createCheck())).toBe(true);
});

test('skips the hash of a client that disconnected while queued', async () => {
  const {verifyPassword, comparePassword, release} = createBlockedQueue(4);
  const check = createCheck();
  const result = verifyPassword(check);
  check.socket.destroyed = true;
  release();
  await expect(result).rejects.toMatchObject({status: 503});
  expect(comparePassword).toHaveBeenCalledTimes(4);
});
