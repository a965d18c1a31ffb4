import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Currency} from '@farestub/core/model';
import {wholeUnit} from '@farestub/core/money';
import {Button, Card, Text} from '../../Components';
import {SPACE} from '../../constant';
import {useFormat} from '../../hooks';
import {CurrencySheet} from './CurrencySheet';
import {listLocalizedCurrencies} from './localizedCurrencies';

const EXAMPLE_FARE = 25;

interface Props {
  currency: Currency | null;
  /** Absent when the currency can't be changed here. */
  onChange?(currency: Currency): void;
}

export const CurrencyCard = ({currency, onChange}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const name = listLocalizedCurrencies(t).find(
    ({code}) => code === currency?.code,
  )?.name;
  const Container = currency ? Card : View;
  return (
    <Container style={styles.card}>
      {currency && (
        <>
          <Text variant="display" align="center">
            {format.money(EXAMPLE_FARE * wholeUnit(currency), currency)}
          </Text>
          <Text color="muted" align="center">
            {[name, currency.code].filter(Boolean).join(' · ')}
          </Text>
        </>
      )}
      {onChange && (
        <>
          <Button
            compact
            variant="secondary"
            icon="magnify"
            label={t(
              currency ? 'setUp.changeCurrency' : 'setUp.chooseCurrency',
            )}
            onPress={() => setChoosing(true)}
            style={currency && styles.change}
          />
          <CurrencySheet
            visible={choosing}
            selected={currency?.code}
            onChoose={onChange}
            onClose={() => setChoosing(false)}
          />
        </>
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0},
  change: {marginTop: SPACE.gutter},
});
