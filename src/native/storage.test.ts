import {disk} from '../../test/doubles/storage';
import {createStorage} from './storage';

test('keeps records in a named database, with null for a missing key', async () => {
  const storage = createStorage();
  await storage.setMany({a: '1', b: '2'});
  await storage.removeMany(['b']);
  expect(await storage.getMany(['a', 'b'])).toEqual({a: '1', b: null});
  expect([...disk.rows.keys()]).toEqual(['farestub/a']);
});

test('a full disk rejects', async () => {
  disk.full = true;
  await expect(createStorage().setMany({a: '1'})).rejects.toThrow('full');
});
