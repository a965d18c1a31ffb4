import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ticket} from '@farestub/core/model';
import {getKindLabelKey, ticketKind} from '@farestub/core/reports';
import {stageName} from '@farestub/core/stages';
import {Banner, Button, Card, KeyValue, Row, Sheet} from '../../Components';
import {useAction, useFormat, useServices, useToast} from '../../hooks';
import type {TripDetail} from '../../service/ledger/reader';
import {ReasonSheet} from './ReasonSheet';
import type {Correction} from './ReasonSheet';

interface Props extends Pick<TripDetail, 'trip' | 'stages'> {
  ticket: Ticket;
  onClose(): void;
}

export const TicketSheet = ({
  ticket,
  trip,
  stages,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {printing} = useServices();
  const toast = useToast();
  const [correction, setCorrection] = useState<Correction | null>(null);
  const print = useAction(async () => {
    await printing.reprint(ticket.id);
    toast(t('tickets.printed'));
    onClose();
  });

  return (
    <>
      <Sheet
        visible={correction === null}
        title={t('tickets.ticket', {serial: ticket.serial})}
        subtitle={format.dateTime(ticket.issuedAt)}
        onClose={onClose}>
        {ticket.voided ? (
          <Banner
            tone="danger"
            icon="cancel"
            title={t('tickets.marks.voided')}
            message={ticket.voidReason ?? ''}
          />
        ) : (
          ticket.mistake !== null && (
            <Banner
              tone="warning"
              title={t('tickets.marks.mistake')}
              message={ticket.mistake}
            />
          )
        )}
        <Card
          label={`${ticket.qty} × ${t(getKindLabelKey(ticketKind(ticket)))}`}
          amount={format.money(ticket.amount, trip.currency)}>
          <KeyValue
            label={t('ticketing.from')}
            value={stageName(stages, ticket.fromOrder)}
          />
          <KeyValue
            label={t('ticketing.to')}
            value={stageName(stages, ticket.toOrder)}
          />
          <KeyValue
            label={t('tickets.payment')}
            value={[t(`paymentMethods.${ticket.payment}`), ticket.paymentRef]
              .filter(Boolean)
              .join(' ')}
          />
          {ticket.duplicates > 0 && (
            <KeyValue
              label={t('tickets.duplicates')}
              value={format.number(ticket.duplicates)}
            />
          )}
        </Card>
        {!ticket.voided && (
          <>
            <Button
              icon="printer-outline"
              label={t(ticket.printed ? 'tickets.reprint' : 'tickets.print')}
              busy={print.busy}
              onPress={print.run}
            />
            <Row equal>
              <Button
                compact
                variant="outline"
                label={t('tickets.mistake.action')}
                onPress={() => setCorrection('mistake')}
              />
              <Button
                compact
                variant="dangerQuiet"
                icon="lock-outline"
                label={t('tickets.void.action')}
                onPress={() => setCorrection('void')}
              />
            </Row>
          </>
        )}
      </Sheet>
      {correction && (
        <ReasonSheet
          ticket={ticket}
          correction={correction}
          onDone={onClose}
          onClose={() => setCorrection(null)}
        />
      )}
    </>
  );
};
