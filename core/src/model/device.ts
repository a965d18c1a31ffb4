import {z} from 'zod';
import {because} from '../refusal';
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

export const PIN_LENGTH = 6;

export const pinField = z
  .string()
  .refine(
    pin => pin.length === PIN_LENGTH && /^\d+$/.test(pin),
    because('pinDigits', 'A PIN has six digits'),
  );

/** The API's address as people type or paste it: `bus.example.com`, or the portal's link. */
export const apiUrlField = (schemes: readonly string[]): z.ZodString =>
  z
    .string()
    .trim()
    .max(200)
    .refine(typed => typed !== '', {
      ...because('required', 'Required'),
      abort: true,
    })
    .overwrite(typed =>
      (typed.includes('://') ? typed : `https://${typed}`)
        .replace(/^[^/]*\/\/[^/]*/, origin => origin.toLowerCase())
        .replace(/([^/])(\/portal(\/.*)?|\/+)$/, '$1'),
    )
    .refine(
      url => /^[a-z]+:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(url),
      because('apiUrlInvalid', 'Not a server address'),
    )
    .refine(
      url => schemes.some(scheme => url.startsWith(`${scheme}://`)),
      because('apiUrlInsecure', 'The address must start with https://'),
    );
