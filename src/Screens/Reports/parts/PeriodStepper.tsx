import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {periodOf, shiftDay} from '@farestub/core/time';
import type {PeriodKind} from '@farestub/core/time';
import {IconButton, Row, Surface, Text} from '../../../Components';
import {SIZE, SPACE} from '../../../constant';
import {useFormat, useServices} from '../../../hooks';

interface Props {
  kind: PeriodKind;
  day: string;
  today: string;
  /** `null` is the present period, whichever day that comes to be. */
  onChange(day: string | null): void;
}

export const PeriodStepper = ({
  kind,
  day,
  today,
  onChange,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {ledger} = useServices();
  const {from, to} = periodOf(kind, day);
  const present = periodOf(kind, today);
  const isPresent = from === present.from;
  const names: Record<PeriodKind, () => string> = {
    day: () => `${format.day(day, 'weekday')}, ${format.day(day)}`,
    week: () => `${format.day(from, 'dayMonth')} – ${format.day(to)}`,
    month: () => format.day(day, 'month'),
  };
  const step = (count: number): void => {
    const next = shiftDay(day, count, kind);
    onChange(next >= present.from && next <= present.to ? null : next);
  };

  return (
    <Row gap={SPACE.tight}>
      <IconButton
        icon="chevron-left"
        label={t(`reports.previous.${kind}`)}
        onPress={() => step(-1)}
      />
      <Surface
        onPress={isPresent ? undefined : () => onChange(null)}
        style={styles.name}>
        <Text aria-live="polite" weight="bold" align="center">
          {names[kind]()}
        </Text>
        <Text
          variant="small"
          color={isPresent ? 'muted' : 'primary'}
          align="center"
          style={!isPresent && styles.link}>
          {t(`reports.${isPresent ? 'present' : 'backTo'}.${kind}`)}
        </Text>
      </Surface>
      <IconButton
        icon="chevron-right"
        label={t(`reports.next.${kind}`)}
        // A clock that was set back leaves trips on days after today.
        disabled={to >= ledger.latestDay()}
        onPress={() => step(1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  name: {flex: 1, minHeight: SIZE.target, justifyContent: 'center'},
  link: {textDecorationLine: 'underline'},
});
