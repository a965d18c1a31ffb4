import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {PAID_TYPES} from '@farestub/core/fares';
import type {PaidType} from '@farestub/core/fares';
import {LIMITS} from '@farestub/core/model';
import {Button, FormWhole, Sheet} from '../../Components';
import {SPACE} from '../../constant';
import {useAppDispatch, useAppForm, useAppSelector} from '../../hooks';
import {saleEntered} from '../../redux/saleSlice';

/** An empty field is none of that type. */
const schema = z.partialRecord(
  z.enum(PAID_TYPES),
  z
    .int()
    .max(LIMITS.quantity)
    .nullable()
    .transform(quantity => quantity ?? 0),
);

interface Props {
  types: PaidType[];
  focused: PaidType;
  onClose(): void;
}

export const QuantitiesSheet = ({
  types,
  focused,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const entered = useAppSelector(state => state.sale.quantities);
  const form = useAppForm({
    schema,
    defaultValues: Object.fromEntries(
      types.map(type => [type, entered[type] || null]),
    ),
    onSubmit(quantities) {
      dispatch(saleEntered({quantities}));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t('ticketing.quantities.title')}
      dirty={form.dirty}
      onClose={onClose}>
      <View style={styles.fields}>
        {types.map(type => (
          <View key={type} style={styles.field}>
            <FormWhole
              control={form.control}
              name={type}
              label={t(`ticketTypes.${type}`)}
              placeholder="0"
              autoFocus={type === focused}
              selectTextOnFocus
              onSubmitEditing={form.submit}
            />
          </View>
        ))}
      </View>
      <Button label={t('common.done')} onPress={form.submit} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap},
  field: {flexGrow: 1, flexBasis: '40%'},
});
