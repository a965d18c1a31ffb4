import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dayField, passSchema} from '@farestub/core/model';
import {createBlankPass, lastDayOf} from '@farestub/core/passes';
import {
  Button,
  Chip,
  ChipRow,
  FormChoice,
  FormDay,
  FormInput,
  Row,
  Screen,
} from '../../../Components';
import {useAppForm, useLeaveGuard, useServices, useToast} from '../../../hooks';
import type {ScreenProps} from '../../../Navigations/types';
import {LinkedNotice} from '../EditNotice';
import {useDeletion} from '../useDeletion';
import {PassRoutes} from './PassRoutes';

const TERMS_IN_MONTHS = [1, 3, 12];

export const PassEditor = ({
  route,
  navigation,
}: ScreenProps<'PassEditor'>): ReactNode => {
  const {t} = useTranslation();
  const {editing, ledger} = useServices();
  const toast = useToast();
  const held = route.params.pass;
  const [pass] = useState(
    () => held ?? createBlankPass(editing.newId(), ledger.today()),
  );
  const form = useAppForm({
    schema: passSchema,
    defaultValues: pass,
    refusalFields: {passNumberTaken: 'number', passInUse: 'number'},
    onSubmit: async values => {
      await editing.savePass(values);
      toast(t('common.saved'), 'success');
      navigation.goBack();
    },
  });
  const {control} = form;
  const deletion = useDeletion(pass.number, t('passes.deletion'), async () => {
    await editing.deletePass(pass.id);
    navigation.goBack();
  });
  useLeaveGuard(form.dirty, form, deletion);

  const setTerm = (months: number): void => {
    const first = dayField.safeParse(form.getValues('validFrom')).data;
    if (first) {
      form.setValue('validTo', lastDayOf(first, months), {shouldDirty: true});
    }
    void form.trigger(['validFrom', 'validTo']);
  };

  return (
    <Screen
      title={t(held ? 'passes.edit' : 'passes.new')}
      action={
        held && {
          label: t('passes.delete'),
          icon: 'trash-can-outline',
          onPress: deletion.run,
        }
      }
      footer={
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <LinkedNotice />
      <FormChoice
        control={control}
        name="kind"
        label={t('passes.kind')}
        hideLabel
        options={(['monthly', 'concession'] as const).map(value => ({
          value,
          label: t(`passCheck.kinds.${value}`),
        }))}
      />
      <FormInput
        control={control}
        name="number"
        label={t('passCheck.number')}
        autoCapitalize="characters"
      />
      <FormInput
        control={control}
        name="holderNote"
        label={t('passes.holder')}
        placeholder={t('passes.holderPlaceholder')}
        autoCapitalize="words"
      />
      <Row equal>
        <FormDay control={control} name="validFrom" label={t('passes.from')} />
        <FormDay control={control} name="validTo" label={t('passes.to')} />
      </Row>
      <ChipRow wrap label={t('passes.term')}>
        {TERMS_IN_MONTHS.map(count => (
          <Chip
            key={count}
            label={t('passes.months', {count})}
            onPress={() => setTerm(count)}
          />
        ))}
      </ChipRow>
      <PassRoutes control={control} />
    </Screen>
  );
};
