import type {Currency, PrintTemplate} from '../model';
import {wholeUnit} from '../money';
import type {Wording} from '../reports';
import type {PrinterKind} from './commandSets';
import {RULE, centered, paragraph, row, withTemplate} from './document';
import type {PrintDocument} from './document';
import {columnsOf} from './layout';

export interface TestPage {
  printer: PrinterKind;
  currency: Currency;
  at: string;
}

const SAMPLE_LETTERS = 'ñ Ñ á é í ó ú ü ç';
const SAMPLE_UNITS = 1234;

export const testPageDocument = (
  {printer, currency, at}: TestPage,
  template: PrintTemplate,
  {t, amount, dateTime}: Wording,
): PrintDocument =>
  withTemplate(template, [
    centered(t('paper.test.title'), 'large'),
    centered(dateTime(at)),
    RULE,
    row(t('printer.width'), t('printer.millimetres', {mm: printer.widthMm})),
    row(
      t('printer.commandSet'),
      t(`printer.commandSets.${printer.commandSet}.name`),
    ),
    row(t('paper.test.letters'), SAMPLE_LETTERS),
    row(
      t('paper.test.amount'),
      amount(SAMPLE_UNITS * wholeUnit(currency), currency),
      {style: 'bold'},
    ),
    RULE,
    paragraph(t('paper.test.ruler')),
    paragraph(''.padEnd(columnsOf(printer), '1234567890')),
  ]);
