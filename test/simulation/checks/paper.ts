import {decodePaper} from '../../../dev/standins/printerPaper';
import {sumNumbers} from '../counters';
import type {Counters} from '../counters';
import {STOPS} from '../environment/operator';
import {InvariantViolation, assertMatch} from './invariants';
import type {Tally} from './tally';

const SLIP_HEADING = /^Ticket +#(\d+)/m;
const TICKET_LINE = /^#(\d+) .* P([\d,.]+)$/gm;

export const parseCentavos = (printedAmount?: string) =>
  Number(printedAmount?.replace(/[P,.]/g, ''));

const parseSlip = (text: string, isComplete: boolean) => ({
  text,
  isComplete,
  isDuplicate: /^DUPLICATE$/m.test(text),
  firstSerial: Number(SLIP_HEADING.exec(text)[1]),
  amountsBySerial: new Map(
    [...text.matchAll(TICKET_LINE)].map(([, serial, amount]) => [
      Number(serial),
      parseCentavos(amount),
    ]),
  ),
  from: /^From: (.*)$/m.exec(text)?.[1],
  to: /^To: (.*)$/m.exec(text)?.[1],
  total: parseCentavos(/^TOTAL\s+(\S+)$/m.exec(text)?.[1]),
});

type Slip = ReturnType<typeof parseSlip>;

const verifyPrintedTicket = (slip: Slip, serial: number, tally: Tally) => {
  const entry = tally.entriesBySerial.get(serial);
  if (!entry) {
    throw new InvariantViolation(
      'printed tickets are stored',
      `no record of serial ${serial} on slip:\n${slip.text}`,
    );
  }
  const {ticket, paper} = entry;
  paper[slip.isDuplicate ? 'duplicateCount' : 'originalCount']++;
  paper.hasCompleteSlip ||= slip.isComplete;
  if (paper.originalCount > 1) {
    throw new InvariantViolation(
      'a ticket has at most one original',
      `serial ${serial} printed twice without DUPLICATE`,
    );
  }
  if (slip.isComplete || slip.amountsBySerial.has(serial)) {
    const printedAmount = slip.amountsBySerial.get(serial);
    assertMatch(
      'paper matches tally',
      `ticket ${serial}`,
      printedAmount,
      ticket.amount,
    );
  }
};

const verifySlip = (slip: Slip, tally: Tally) => {
  const {firstSerial, amountsBySerial} = slip;
  for (const serial of new Set([firstSerial, ...amountsBySerial.keys()])) {
    verifyPrintedTicket(slip, serial, tally);
  }
  if (slip.isComplete) {
    const {fromOrder, toOrder} = tally.entriesBySerial.get(firstSerial).ticket;
    assertMatch('paper matches tally', `slip ${firstSerial}`, slip, {
      from: STOPS[fromOrder - 1].name,
      to: STOPS[toOrder - 1].name,
      total: sumNumbers([...amountsBySerial.values()]),
    });
  }
};

/** Verifies each slip in `printerBytes` and counts it in `tally`. Returns the text of the other printouts. */
export const verifyPrintouts = (
  printerBytes: Uint8Array,
  tally: Tally,
  counters: Counters,
) => {
  const otherPrintouts: string[] = [];
  for (const {lines, cut} of decodePaper(printerBytes)) {
    const text = lines.map(line => line.text).join('\n');
    if (SLIP_HEADING.test(text)) {
      const slip = parseSlip(text, cut);
      verifySlip(slip, tally);
      counters.operations.duplicates += Number(slip.isDuplicate);
    } else {
      otherPrintouts.push(text);
    }
  }
  return otherPrintouts;
};
