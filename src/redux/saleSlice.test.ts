import {readyPhone} from '../../test/support/phone';
import {draftOf} from '../../test/support/routes';
import {
  saleEntered,
  saleIssued,
  selectHalfEntered,
  selectQuote,
} from './saleSlice';

test('a sale from a stop ahead keeps its price as the bus nears it', async () => {
  const {store, trips} = (await readyPhone()).app;
  store.dispatch(saleEntered({fromOrder: 3, toOrder: 4}));
  await trips.advanceTo(3);
  expect(selectQuote(store.getState())).toMatchObject({total: 1300});
});

test('a stop tapped while a sale is being saved begins the next, with one adult', async () => {
  const {store} = (await readyPhone()).app;
  store.dispatch(
    saleEntered({fromOrder: 1, toOrder: 2, quantities: {child: 3}}),
  );
  store.dispatch(saleIssued(draftOf(1, 4, {child: 3})));
  expect(selectQuote(store.getState())).toEqual({
    status: 'priced',
    draft: draftOf(1, 2),
    total: 1300,
  });
});

test('nothing entered outlives its trip', async () => {
  const {store, trips} = (await readyPhone()).app;
  store.dispatch(saleEntered({quantities: {adult: 1, luggage: 1}}));
  expect(selectHalfEntered(store.getState())).toBe(true);
  await trips.end();
  expect(selectHalfEntered(store.getState())).toBe(false);
});
