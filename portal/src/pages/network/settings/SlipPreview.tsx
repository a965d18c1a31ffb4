import type {PrintTemplate} from '@farestub/core/model';
import {
  COMMONEST_PRINTER,
  columnsOf,
  layOut,
  saleSlipDocument,
  sampleSlip,
} from '@farestub/core/printing';
import type {PrinterKind} from '@farestub/core/printing';
import type {Wording} from '@farestub/core/reports';
import {SegmentedControl} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Panel} from '../../../components';
import {useFormat} from '../../../hooks';
import {PAYMENT_LABELS, TICKET_TYPE_LABELS} from '../../labels';
import {optionsOf} from '../labels';
import classes from './SlipPreview.module.css';

const WIDTHS = optionsOf({58: '58 mm', 80: '80 mm'});

/** The English of a slip. A phone prints these in its own language. */
const WORDS: Record<string, string> = {
  'paper.ticketNo': 'Ticket',
  'paper.from': 'From: ',
  'paper.to': 'To: ',
  'paper.total': 'TOTAL',
  'paper.payment': 'Payment',
  'paymentMethods.cash': PAYMENT_LABELS.cash,
  'ticketTypes.adult': TICKET_TYPE_LABELS.adult,
  'ticketTemplate.sample.route': 'Your route',
  'ticketTemplate.sample.from': 'Boarding stop',
  'ticketTemplate.sample.to': 'Destination',
};

export const SlipPreview = ({
  template,
}: {
  template: PrintTemplate;
}): ReactNode => {
  const format = useFormat();
  const [printer, setPrinter] = useState(COMMONEST_PRINTER);
  const wording: Wording = {
    ...format,
    amount: format.money,
    t: (key, values) => `${WORDS[key] ?? key}${values?.stop ?? ''}`,
  };
  const slip = sampleSlip(format.currency, new Date().toISOString(), wording);
  const lines = layOut(saleSlipDocument(slip, template, wording), printer);

  return (
    <Panel
      title="Preview"
      description="As a thermal printer sets it."
      actions={
        <SegmentedControl
          aria-label="Paper width"
          data={WIDTHS}
          value={String(printer.widthMm)}
          onChange={width =>
            setPrinter({
              ...printer,
              widthMm: Number(width) as PrinterKind['widthMm'],
            })
          }
        />
      }>
      <div className={classes.tray}>
        <div
          role="group"
          aria-label="Sample ticket"
          className={classes.paper}
          style={{width: `${columnsOf(printer)}ch`}}>
          {lines.map(({text, style, centered}, index) => (
            <div
              key={index}
              data-style={style}
              data-centered={centered || undefined}>
              {text || ' '}
            </div>
          ))}
        </div>
      </div>
    </Panel>
  );
};
