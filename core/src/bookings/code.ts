import {z} from 'zod';
import {because} from '../refusal';
import {codeKey} from '../text';

// Six letters that sound like neither each other nor a digit. Sixteen symbols
// divide a byte evenly, so each is as likely as the next.
const SYMBOLS = '0123456789FKMRWX';
const CODE_LENGTH = 10;
const CODE = new RegExp(`^[${SYMBOLS}]{${CODE_LENGTH}}$`);

const LOOKALIKES: Record<string, string> = {
  O: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  B: '8',
};

export const newBookingCode = (
  randomBytes: (count: number) => Uint8Array,
): string =>
  Array.from(
    randomBytes(CODE_LENGTH),
    byte => SYMBOLS[byte % SYMBOLS.length],
  ).join('');

/** Takes a code as people type it: in any case, with spaces or dashes, and O for 0. */
export const bookingCodeField = z
  .string()
  .overwrite(typed =>
    codeKey(typed).replace(/[A-Z]/g, letter => LOOKALIKES[letter] ?? letter),
  )
  .refine(
    code => CODE.test(code),
    because('bookingUnreadable', 'Not a booking code'),
  );

/** A code as it is shown and read aloud: 4K7M2-90XR5. */
export const formatBookingCode = (code: string): string =>
  `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
