import type {ScreenMap} from '../../Navigations/types';
import {PrinterSettings} from './PrinterSettings';
import {ReprintQueue} from './ReprintQueue';
import {TicketTemplate} from './TicketTemplate';

export type PrintingParams = {
  PrinterSettings: undefined;
  ReprintQueue: undefined;
  TicketTemplate: undefined;
};

export const printingScreens: ScreenMap<PrintingParams> = {
  PrinterSettings,
  ReprintQueue,
  TicketTemplate,
};
