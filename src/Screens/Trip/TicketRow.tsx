import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Ticket} from '@farestub/core/model';
import {getKindLabelKey, ticketKind} from '@farestub/core/reports';
import {stageName} from '@farestub/core/stages';
import {Badge, Row, Text, Touchable} from '../../Components';
import {SPACE} from '../../constant';
import type {Tone} from '../../constant';
import {useFormat} from '../../hooks';
import type {TripDetail} from '../../service/ledger/reader';
import {FILTERS, MARKS} from './ticketSearch';
import type {Mark} from './ticketSearch';

const TONES: Record<Mark, Tone> = {
  mistake: 'warning',
  voided: 'danger',
  unprinted: 'neutral',
};

interface Props extends Pick<TripDetail, 'trip'> {
  ticket: Ticket;
  stages: {name: string}[];
  onPress(): void;
}

export const TicketRow = ({
  ticket,
  trip,
  stages,
  onPress,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const ink = ticket.voided ? 'muted' : 'text';
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap={SPACE.small}>
        <Text weight="extraBold" color={ink}>
          #{ticket.serial}
        </Text>
        <Text color={ink} numberOfLines={1} style={styles.fill}>
          {ticket.qty} × {t(getKindLabelKey(ticketKind(ticket)))}
        </Text>
        <Text
          weight="extraBold"
          color={ink}
          tabular
          style={ticket.voided && styles.struck}>
          {format.money(ticket.amount, trip.currency)}
        </Text>
      </Row>
      <Text variant="caption" color={ink} numberOfLines={2}>
        {stageName(stages, ticket.fromOrder)} →{' '}
        {stageName(stages, ticket.toOrder)}
      </Text>
      <Row gap={SPACE.tight}>
        <Text variant="caption" color="muted" style={styles.fill}>
          {format.time(ticket.issuedAt)} ·{' '}
          {t(`paymentMethods.${ticket.payment}`)}
        </Text>
        {MARKS.filter(mark => FILTERS[mark].keeps(ticket)).map(mark => (
          <Badge
            key={mark}
            tone={TONES[mark]}
            label={t(`tickets.marks.${mark}`)}
          />
        ))}
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 10, gap: 2},
  fill: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
});
