import {useServices, useStatelessAction} from '../../hooks';
import {saleEntered, saleIssued, selectQuote} from '../../redux/saleSlice';
import type {Quote} from '../../redux/saleSlice';

/** Printing and drawing share one thread, so the slip gets this long before the redraw. */
const SLIP_HEAD_START_MS = 60;

/** Sells the quote that is shown. A failure is told, and leaves the form as it is. */
export const useCashSale = (shown: Quote): (() => void) => {
  const {selling, printing, store, ports} = useServices();
  return useStatelessAction(async () => {
    // A tap can land between a change and its render.
    if (shown.status !== 'priced' || shown !== selectQuote(store.getState())) {
      return;
    }
    store.dispatch(saleEntered({issuing: true}));
    try {
      await selling.sellForCash(shown.draft);
    } catch (error) {
      store.dispatch(saleEntered({issuing: false}));
      throw error;
    }
    ports.haptics.play('success');
    await Promise.race([
      printing.idle(),
      new Promise<void>(resolve =>
        ports.clock.after(SLIP_HEAD_START_MS, resolve),
      ),
    ]);
    store.dispatch(saleIssued(shown.draft));
  }).run;
};
