import {paperTexts} from '../../dev/standins/printerPaper';
import {
  selectPrinterStatus,
  selectShowPrinterBanner,
} from '../../src/redux/printerSlice';
import {draftOf} from './routes';
import {settle} from './virtualClock';

export const never = () => new Promise(() => undefined);
export const statusOf = app => selectPrinterStatus(app.store.getState());
export const showsBanner = app => selectShowPrinterBanner(app.store.getState());
export const paperOf = phone => paperTexts(phone.printer.received());
export const queueOf = async app => (await app.printing.queuedSlips(100)).slips;
export const sell = async (app, quantities = {adult: 1}) => {
  const [ticket] = await app.selling.sellForCash(draftOf(1, 4, quantities));
  await settle();
  return ticket;
};
