import type {SecretsPort} from '../ports';
import {refuseKeychain} from '../storage/keychain';
import {assertFormat} from '../storage/keyValue';

const JOURNAL_FORMAT = 1;

/** A storage key, its JSON value, and the commit that wrote it. */
export interface JournalEntry {
  key: string;
  seq: number;
  json: string;
}

interface StoredPage<Header> {
  format: number;
  header: Header;
  entries: [key: string, seq: number, value: unknown][];
}

/** Writes one keychain item. The values are already JSON and are not serialized again. */
export const writePage = (
  secrets: SecretsPort,
  itemName: string,
  entries: Iterable<JournalEntry>,
  header: object | null = null,
): Promise<void> => {
  const rows = [...entries].map(
    ({key, seq, json}) => `[${JSON.stringify(key)},${seq},${json}]`,
  );
  const text = `{"format":${JOURNAL_FORMAT},"header":${JSON.stringify(header)},"entries":[${rows.join()}]}`;
  return secrets.set(itemName, text).catch(refuseKeychain);
};

/** A missing item has a `null` header and no entries. */
export const readPage = async <Header>(
  secrets: SecretsPort,
  itemName: string,
): Promise<{header: Header | null; entries: JournalEntry[]}> => {
  const text = await secrets.get(itemName).catch(refuseKeychain);
  const page = JSON.parse(text ?? 'null') as StoredPage<Header> | null;
  assertFormat(page, JOURNAL_FORMAT);
  return {
    header: page?.header ?? null,
    entries: (page?.entries ?? []).map(([key, seq, value]) => ({
      key,
      seq,
      json: JSON.stringify(value),
    })),
  };
};
