import type {Report} from '../import/report';

export const decodeText = (bytes: Uint8Array, report: Report): string => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw report.refusal('notUtf8');
  }
};
