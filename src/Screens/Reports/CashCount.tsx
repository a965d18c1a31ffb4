import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {cashUpSchema} from '@farestub/core/model';
import type {CashUp} from '@farestub/core/model';
import {cashDifference} from '@farestub/core/reports';
import type {CashUpReport} from '@farestub/core/reports';
import {Banner, Button, FormAmount, Sheet} from '../../Components';
import {useAppForm, useFormat, useServices} from '../../hooks';

const countSchema = cashUpSchema.pick({counted: true});

interface VerdictProps {
  count: Pick<CashUp, 'cashSales' | 'expenses' | 'counted' | 'currency'>;
}

export const CashVerdict = ({count}: VerdictProps): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const difference = cashDifference(count);
  if (difference === 0) {
    return <Banner tone="success" title={t('cashUp.balanced')} />;
  }
  const amount = format.money(Math.abs(difference), count.currency);
  return (
    <Banner
      tone={difference < 0 ? 'danger' : 'warning'}
      title={t(difference < 0 ? 'cashUp.short' : 'cashUp.over', {amount})}
    />
  );
};

interface SheetProps {
  report: CashUpReport;
  onClose(): void;
}

export const CashCountSheet = ({
  report: {id, figures, currency, toHandIn},
  onClose,
}: SheetProps): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const format = useFormat();
  const form = useAppForm({
    schema: countSchema,
    defaultValues: {},
    onSubmit: entry => reports.countCash(id, entry.counted).then(onClose),
  });
  const {control} = form;
  const counted = useWatch({control, name: 'counted'});
  return (
    <Sheet
      visible
      title={t('cashUp.count')}
      subtitle={t('cashUp.due', {amount: format.money(toHandIn, currency)})}
      dirty={form.dirty}
      onClose={onClose}>
      <FormAmount
        control={control}
        name="counted"
        label={t('cashUp.counted')}
        currency={currency}
        autoFocus
        onSubmitEditing={form.submit}
      />
      {Number.isInteger(counted) && (
        <CashVerdict count={{...figures, counted}} />
      )}
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};
