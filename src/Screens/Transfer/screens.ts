import type {ScreenMap} from '../../Navigations/types';
import {Backup} from './backup/Backup';
import {ExportSales} from './ExportSales';
import {ImportRoutes} from './import/ImportRoutes';

export type TransferParams = {
  ImportRoutes: undefined;
  ExportSales: undefined;
  Backup: undefined;
};

export const transferScreens: ScreenMap<TransferParams> = {
  ImportRoutes,
  ExportSales,
  Backup,
};
