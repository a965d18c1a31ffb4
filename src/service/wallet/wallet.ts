import {createPaymentQr} from '@farestub/core/api/payments';
import {CASH} from '@farestub/core/fares';
import type {SaleDraft, SaleLine} from '@farestub/core/fares';
import type {Ticket} from '@farestub/core/model';
import {Refusal, isRefusal} from '@farestub/core/refusal';
import {
  paymentAbandoned,
  paymentChanged,
  paymentIssued,
  paymentOpened,
  selectPayment,
} from '../../redux/walletSlice';
import type {Progress, WaitingPayment} from '../../redux/walletSlice';
import type {ApiClient} from '../api/client';
import type {ServiceBase} from '../base';
import {newCode} from '../ids';
import {keys} from '../ledger/layout';
import type {Cancel} from '../ports';
import type {Selling} from '../selling';
import {
  closeAttempt,
  keepQr,
  openAttempt,
  paymentClosed,
  savedPayments,
} from './attempts';
import type {SavedPayment} from './attempts';
import {pollPayment} from './polling';

const REF_LENGTH = 16;

/** Each payment's progress is in `state.wallet`. Its ticket issues by itself once it is paid. */
export interface Wallet {
  /** Saves the priced sale and resolves to its reference. The QR follows. */
  start(draft: SaleDraft): Promise<string>;
  /** Takes the payment up again, under the same reference. */
  retry(ref: string): void;
  /** Sells the same tickets for cash. Money that still comes is a refund due. */
  switchToCash(ref: string): Promise<Ticket[]>;
  /** Sells nothing. Money that still comes is a refund due. */
  abandon(ref: string): Promise<void>;
}

export const createWallet = (
  {ports, store, ledger, catalog, onStop}: ServiceBase,
  api: ApiClient,
  selling: Selling,
): Wallet => {
  const polls = new Map<string, Cancel>();

  const report = (ref: string, progress: Progress): void => {
    store.dispatch(paymentChanged({ref, progress}));
  };

  const waiting = (ref: string): WaitingPayment | undefined =>
    selectPayment(store.getState(), ref);

  /** A pass may have been used on its own while the rest of its sale waited. */
  const unclaimedLines = async ({
    sale,
    tripId,
  }: SavedPayment): Promise<SaleLine[]> => {
    const claims = await Promise.all(
      sale.lines.map(line =>
        line.payment === 'pass'
          ? ledger.read(keys.claim({...line, tripId}))
          : null,
      ),
    );
    return sale.lines.filter((_, index) => claims[index] === null);
  };

  const issuePaid = async (payment: SavedPayment): Promise<void> => {
    try {
      await selling.issue(
        {...payment.sale, lines: await unclaimedLines(payment)},
        {alongside: tx => closeAttempt(tx, payment.ref, 'issued')},
      );
      store.dispatch(paymentIssued(payment));
    } catch (error) {
      // A second answer for one payment finds its ticket already there.
      if (!isRefusal(error, 'paymentUsed')) {
        report(payment.ref, {phase: 'unissued', error});
      }
    }
  };

  const poll = (payment: SavedPayment): void => {
    polls.get(payment.ref)?.();
    polls.set(
      payment.ref,
      pollPayment(ports.clock, api, payment, {
        onProgress: progress => report(payment.ref, progress),
        onPaid: () => void issuePaid(payment),
      }),
    );
  };

  const fetchQr = async (payment: SavedPayment): Promise<void> => {
    const {ref, tripId, sale} = payment;
    report(ref, {phase: 'preparing'});
    try {
      const {currency} = (await ledger.trip(tripId)).trip;
      await ledger.durable();
      const {qrText, merchant} = await api.call(createPaymentQr, {
        body: {ref, tripId, amount: sale.total, currency},
      });
      const qr = {qrText, merchant};
      await ledger.transact(tx => keepQr(tx, ref, qr));
      await ledger.durable();
      store.dispatch(paymentChanged({ref, qr}));
      poll(payment);
    } catch (error) {
      report(ref, {phase: 'unavailable', error});
    }
  };

  const abandon: Wallet['abandon'] = async ref => {
    await ledger.transact(tx => closeAttempt(tx, ref, 'abandoned'));
    store.dispatch(paymentAbandoned(ref));
  };

  const assertAvailable = (): void => {
    if (ledger.head().device.mode !== 'linked') {
      throw new Refusal(
        'walletStandalone',
        'E-wallets need a phone that is linked to an operator',
      );
    }
    if (!store.getState().sync.connected) {
      throw new Refusal('walletOffline', 'E-wallet unavailable offline');
    }
    if (!catalog.edition().operator?.walletAvailable) {
      throw new Refusal('walletNotSetUp', 'The operator takes no e-wallets');
    }
  };

  const resume = async (): Promise<void> => {
    const saved = await ledger.transact(savedPayments);
    for (const payment of saved.filter(({qr}) => qr !== null)) {
      store.dispatch(paymentOpened(payment));
      poll(payment);
    }
    for (const {ref} of saved.filter(({qr}) => qr === null)) {
      await abandon(ref);
    }
  };

  onStop(() => polls.forEach(stop => stop()));
  onStop(
    store.subscribe(() =>
      polls.forEach((stop, ref) => {
        if (!waiting(ref)) {
          stop();
          polls.delete(ref);
        }
      }),
    ),
  );
  // What can't be read or written now stays saved, and is abandoned with its trip.
  resume().catch(() => undefined);

  return {
    async start(draft) {
      assertAvailable();
      const ref = newCode(ports.crypto, REF_LENGTH);
      const sale = await selling.quote(draft, {
        payment: 'ewallet',
        paymentRef: ref,
      });
      if (sale.total === 0) {
        throw new Refusal('walletNothingToPay', 'There is nothing to pay');
      }
      const payment = await ledger.transact(tx => openAttempt(tx, ref, sale));
      store.dispatch(paymentOpened(payment));
      void fetchQr(payment);
      return ref;
    },
    retry(ref) {
      const payment = waiting(ref);
      if (payment?.progress.phase === 'unissued') {
        void issuePaid(payment);
      } else if (payment?.progress.phase === 'unavailable') {
        void fetchQr(payment);
      } else if (payment?.progress.phase === 'timedOut') {
        poll(payment);
      }
    },
    async switchToCash(ref) {
      const payment = waiting(ref);
      if (!payment) {
        throw paymentClosed();
      }
      const lines = (await unclaimedLines(payment)).map(line =>
        line.payment === 'ewallet' ? {...line, ...CASH} : line,
      );
      const tickets = await selling.issue(
        {...payment.sale, lines},
        {alongside: tx => closeAttempt(tx, ref, 'abandoned')},
      );
      store.dispatch(paymentAbandoned(ref));
      return tickets;
    },
    abandon,
  };
};
