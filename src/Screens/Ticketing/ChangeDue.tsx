import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {amountField} from '@farestub/core/model';
import type {Currency} from '@farestub/core/model';
import {Button, Card, FormAmount, Text, Touchable} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant';
import {themedStyles, useAppForm, useFormat} from '../../hooks';
import {likelyNotes} from './likelyNotes';

const schema = z.object({received: amountField.nullable()});

interface Props {
  total: number;
  currency: Currency;
  onDone(): void;
}

/** A calculator. It records nothing. */
export const ChangeDue = ({total, currency, onDone}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const {control, setValue, trigger} = useAppForm({
    schema,
    defaultValues: {received: null},
    onSubmit: onDone,
  });
  const received = useWatch({control, name: 'received'});
  const change = (received ?? NaN) - total;
  const money = (amount: number): string => format.money(amount, currency);

  return (
    <>
      <Card
        label={t(
          change < 0 ? 'ticketing.change.short' : 'ticketing.change.title',
        )}
        amount={Number.isNaN(change) ? '–' : money(Math.abs(change))}
        style={change < 0 && styles.short}
      />
      <View style={styles.notes}>
        {likelyNotes(total, currency).map(note => {
          const words = {received: money(note), change: money(note - total)};
          const ink = note === received ? 'onPrimary' : 'primary';
          return (
            <Touchable
              key={note}
              aria-label={t('ticketing.change.note', words)}
              onPress={() => setValue('received', note, {shouldValidate: true})}
              style={[styles.note, note === received && styles.chosen]}>
              <Text variant="heading" weight="extraBold" color={ink}>
                {words.received}
              </Text>
              <Text variant="small" color={ink}>
                {t('ticketing.change.gives', words)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FormAmount
        control={control}
        name="received"
        label={t('ticketing.change.received')}
        currency={currency}
        onBlur={() => trigger()}
      />
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
};

const useStyles = themedStyles(colors => ({
  short: {borderColor: colors.danger},
  notes: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small},
  note: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.primaryTint,
  },
  chosen: {backgroundColor: colors.primary},
}));
