import {MAX_WAITING_RECORDS, createIntake} from './intake';

const batchFrom = (deviceId, size = 1) => ({sender: {deviceId}, size});

const intakeWith = (check = _names => undefined) => {
  const transactions = [];
  const enqueueBatch = createIntake(async batches => {
    const names = batches.map(({sender}) => sender.deviceId);
    transactions.push(names.join(''));
    await check(names);
    return names;
  });
  return {transactions, enqueueBatch};
};

test("batches that wait together share a transaction, but not with their own device's", async () => {
  const {transactions, enqueueBatch} = intakeWith();
  const names = [...'abac'];
  expect(
    await Promise.all(names.map(name => enqueueBatch(batchFrom(name)))),
  ).toEqual(names);
  expect(transactions).toEqual(['abc', 'a']);
});

test('a transaction holds no more records than one full batch', async () => {
  const {transactions, enqueueBatch} = intakeWith();
  await Promise.all([...'abc'].map(name => enqueueBatch(batchFrom(name, 500))));
  expect(transactions).toEqual(['ab', 'c']);
});

test.each([
  {batchSize: 1, expectedCount: 2},
  {batchSize: 500, expectedCount: 3},
])(
  'batches of $batchSize records run in $expectedCount concurrent transactions',
  async ({batchSize, expectedCount}) => {
    const {transactions, enqueueBatch} = intakeWith(
      () => new Promise(() => undefined),
    );
    for (const deviceId of 'abcdefgh') {
      enqueueBatch(batchFrom(deviceId, batchSize));
      await new Promise(setImmediate);
    }
    expect(transactions).toHaveLength(expectedCount);
  },
);

test('a batch that fails its transaction fails no other', async () => {
  const {enqueueBatch} = intakeWith(
    names => names.includes('b') && Promise.reject(new Error('Broken')),
  );
  const results = await Promise.allSettled(
    [...'abc'].map(name => enqueueBatch(batchFrom(name))),
  );
  expect(results.map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test('past its limit the queue refuses at once, and takes batches again when it has drained', async () => {
  const {enqueueBatch} = intakeWith();
  const waiting = Array.from({length: MAX_WAITING_RECORDS / 1000}, (_, index) =>
    enqueueBatch(batchFrom(`${index}`, 1000)),
  );
  await expect(enqueueBatch(batchFrom('late'))).rejects.toMatchObject({
    status: 503,
  });
  await Promise.all(waiting);
  expect(await enqueueBatch(batchFrom('late'))).toBe('late');
});
