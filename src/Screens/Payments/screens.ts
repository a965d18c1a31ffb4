import type {ScreenMap} from '../../Navigations/types';
import {ScanBooking} from './ScanBooking';
import {WalletPayment} from './WalletPayment';
import type {WalletRequest} from './useWalletPayment';

export type PaymentsParams = {
  ScanBooking: undefined;
  WalletPayment: WalletRequest;
};

export const paymentsScreens: ScreenMap<PaymentsParams> = {
  ScanBooking,
  WalletPayment,
};
