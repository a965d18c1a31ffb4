import {z} from 'zod';
import type {Currency} from './fields';

export const printerSettingsSchema = z.object({
  address: z.string().min(1),
  name: z.string(),
  widthMm: z.literal([58, 80]),
  commandSet: z.enum(['escpos', 'epsonImpact', 'escp', 'starImpact']),
});
export type PrinterSettings = z.infer<typeof printerSettingsSchema>;

/** This installation. The PIN's hash is in the keychain alone. */
export interface Device {
  /** Part hardware id, part random, since a reinstall restarts the serials. */
  id: string;
  /** `null` until first run has finished. */
  mode: 'standalone' | 'linked' | null;
  /** `null` unless linked. */
  operatorId: string | null;
  apiUrl: string | null;
  /** The currency that a catalog starts with. */
  homeCurrency: Currency;
  /** `null` is the "No printer" setting. */
  printer: PrinterSettings | null;
}

export const deviceIdField = z
  .string()
  .regex(/^[A-Za-z0-9]{8,40}$/, 'Not a valid device id');
