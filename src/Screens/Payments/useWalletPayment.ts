import {useEffect, useRef, useState} from 'react';
import type {PricedSale, SaleDraft} from '@farestub/core/fares';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useHaptics,
  useLatest,
  useServices,
} from '../../hooks';
import type {Action} from '../../hooks';
import {saleCleared} from '../../redux/saleSlice';
import {selectPayment} from '../../redux/walletSlice';
import type {Progress, WaitingPayment} from '../../redux/walletSlice';

/** A new sale, or a payment that was set aside. */
export type WalletRequest = {draft: SaleDraft} | {ref: string};

interface WalletFlow {
  payment: WaitingPayment | undefined;
  /** Priced even when no payment could start, since cash is then offered. */
  sale: PricedSale | null;
  progress: Progress;
  /** Paid, sold for cash or cancelled. */
  finished: boolean;
  retry(): void;
  cash: Action<[]>;
}

export const useWalletPayment = (request: WalletRequest): WalletFlow => {
  const {wallet, selling, store} = useServices();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const [draft] = useState('draft' in request ? request.draft : null);
  const [ref, setRef] = useState('ref' in request ? request.ref : null);
  const [unsaved, setUnsaved] = useState<Progress>({phase: 'preparing'});
  const [quoted, setQuoted] = useState<PricedSale | null>(null);
  const [soldForCash, setSoldForCash] = useState(false);
  /** The reference, once it is known whether one was saved. */
  const saved = useRef(Promise.resolve(ref));
  const payment = useAppSelector(state => selectPayment(state, ref));

  const save = useLatest(() => {
    saved.current = saved.current.then(async known => {
      try {
        const started = known ?? (draft && (await wallet.start(draft)));
        setRef(started);
        return started;
      } catch (error) {
        setQuoted(draft && (await selling.quote(draft).catch(() => null)));
        haptics.play('warning');
        setUnsaved({phase: 'unavailable', error});
        return null;
      }
    });
  });

  // Nobody can pay a QR that never showed, and its sale is still in the form.
  const dropIfUnseen = useLatest(async () => {
    const left = await saved.current;
    if (left && selectPayment(store.getState(), left)?.qr === null) {
      await wallet.abandon(left).catch(() => undefined);
    }
  });

  useEffect(() => {
    save();
    return () => void dropIfUnseen();
  }, [save, dropIfUnseen]);

  const draftTaken = draft !== null && (soldForCash || Boolean(payment?.qr));
  useEffect(() => {
    if (draftTaken) {
      dispatch(saleCleared());
    }
  }, [draftTaken, dispatch]);

  // A second tap can land before the render that follows the first.
  const sold = useRef(false);
  const cash = useAction(async () => {
    if (sold.current) {
      return;
    }
    const known = await saved.current;
    await (known
      ? wallet.switchToCash(known)
      : draft && selling.sellForCash(draft));
    sold.current = true;
    haptics.play('success');
    setSoldForCash(true);
  });

  return {
    payment,
    sale: payment?.sale ?? quoted,
    progress: payment?.progress ?? unsaved,
    finished: soldForCash || (ref !== null && !payment && !cash.busy),
    retry: () => (ref === null ? save() : wallet.retry(ref)),
    cash,
  };
};
