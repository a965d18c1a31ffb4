import {utf8} from '@scure/base';
import crc16ccitt from 'crc/calculators/crc16ccitt';
import {Refusal} from '../refusal';
import {notPaymentQr} from './merchant';

/** EMVCo merchant-presented data objects, by two-digit tag. A template's value holds more. */
export type Fields = Map<string, string>;

const CRC_TAG = '63';
const CRC_LENGTH = 4;
const MAX_VALUE_LENGTH = 99;

const damaged = (why: string): Refusal =>
  new Refusal(
    'merchantQrDamaged',
    `This QR's text is cut short or altered: ${why}`,
  );

// Lengths count characters, but the CRC covers UTF-8 bytes.
const checksumOf = (text: string): string =>
  crc16ccitt(utf8.decode(text))
    .toString(16)
    .toUpperCase()
    .padStart(CRC_LENGTH, '0');

export const readFields = (text: string): Fields => {
  const characters = [...text];
  const fields: Fields = new Map();
  while (characters.length > 0) {
    const header = characters.splice(0, 4).join('');
    const tag = header.slice(0, 2);
    const length = Number(header.slice(2));
    if (
      !/^\d{4}$/.test(header) ||
      length > characters.length ||
      fields.has(tag)
    ) {
      throw damaged('its fields do not add up');
    }
    fields.set(tag, characters.splice(0, length).join(''));
  }
  return fields;
};

const writeFields = (fields: Fields): string =>
  [...fields]
    .sort(([a], [b]) => Number(a) - Number(b))
    .map(([tag, value]) => {
      const {length} = [...value];
      if (length > MAX_VALUE_LENGTH) {
        throw new Refusal(
          'merchantQrFull',
          'This QR leaves no room for a payment reference',
        );
      }
      return tag + String(length).padStart(2, '0') + value;
    })
    .join('');

/** Changes the fields inside a template, making it if it is missing. */
export const editTemplate = (
  fields: Fields,
  tag: string,
  edit: (template: Fields) => void,
): void => {
  const template = readFields(fields.get(tag) ?? '');
  edit(template);
  fields.set(tag, writeFields(template));
};

/** Reads a whole code and checks its CRC. */
export const readEmvco = (text: string): Fields => {
  if (!text.startsWith('0002')) {
    throw notPaymentQr();
  }
  const fields = readFields(text);
  if (
    fields.get(CRC_TAG)?.toUpperCase() !==
    checksumOf(text.slice(0, -CRC_LENGTH))
  ) {
    throw damaged('its checksum does not match');
  }
  return fields;
};

export const writeEmvco = (fields: Fields): string => {
  const content = new Map(fields);
  content.delete(CRC_TAG);
  const covered = `${writeFields(content)}${CRC_TAG}0${CRC_LENGTH}`;
  return covered + checksumOf(covered);
};
