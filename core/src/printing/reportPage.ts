import type {PrintTemplate} from '../model';
import type {ReportSheet, SheetSection} from '../reports';
import {RULE, centered, paragraph, row, withTemplate} from './document';
import type {Block, PrintDocument} from './document';

const SIGNATURE_LINE = '_'.repeat(16);

const sectionBlocks = ({title, rows}: SheetSection): Block[] => [
  RULE,
  ...(title === null ? [] : [paragraph(title, 'bold')]),
  ...rows.map(({label, value, note, strong}) =>
    row(label, value, {note, style: strong ? 'bold' : 'plain'}),
  ),
];

/** Any report, row for row as its screen shows it. */
export const reportDocument = (
  {title, sections, signatures = []}: ReportSheet,
  template: PrintTemplate,
): PrintDocument =>
  withTemplate(template, [
    centered(title, 'large'),
    ...sections.flatMap(sectionBlocks),
    ...signatures.flatMap(signer => [
      paragraph(''),
      row(signer, SIGNATURE_LINE),
    ]),
  ]);
