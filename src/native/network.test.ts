import {setConnected} from '../../test/doubles/netInfo';
import {nextTurn} from '../../test/doubles/system';
import {createNetwork} from './network';

test('reports the state and its changes, and probes no outside host', async () => {
  const probe = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Probed'));
  const handler = jest.fn();
  const cancel = createNetwork().subscribe(handler);
  await nextTurn();
  expect(handler).toHaveBeenLastCalledWith(true);
  setConnected(false);
  expect(handler).toHaveBeenLastCalledWith(false);
  setConnected(null);
  cancel();
  setConnected(false);
  expect(handler).toHaveBeenLastCalledWith(true);
  expect(probe).not.toHaveBeenCalled();
});
