import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {fareField} from '@farestub/core/model';
import {wholeUnit} from '@farestub/core/money';
import {Button, FormAmount, Screen} from '../../Components';
import {
  useAppForm,
  useAppSelector,
  useFormat,
  useLeaveGuard,
  useServices,
  useToast,
} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {selectSettings} from '../../redux/catalogSlice';
import {LinkedNotice, TripNotice} from './EditNotice';
import {RuleCard} from './RuleCard';
import {
  RULE_TYPES,
  fromRulesForm,
  rulesFormSchema,
  toRulesForm,
} from './rulesForm';

const EXAMPLE_FARE = 2500;

export const FareRules = ({
  navigation,
}: ScreenProps<'FareRules'>): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const format = useFormat();
  const toast = useToast();
  const settings = useAppSelector(selectSettings);
  const {currency} = settings;
  const form = useAppForm({
    schema: rulesFormSchema,
    defaultValues: toRulesForm(settings),
    onSubmit: async values => {
      await editing.saveSettings(fromRulesForm(values));
      toast(t('common.saved'), 'success');
      navigation.goBack();
    },
  });
  useLeaveGuard(form.dirty, form);
  const example = useForm({defaultValues: {adult: EXAMPLE_FARE}}).control;
  const adult = fareField
    .catch(EXAMPLE_FARE)
    .parse(useWatch({control: example, name: 'adult'}));

  return (
    <Screen
      title={t('fareRules.title')}
      grouped
      footer={
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <LinkedNotice />
      <TripNotice />
      {RULE_TYPES.map(type => (
        <RuleCard
          key={type}
          form={form}
          type={type}
          currency={currency}
          adult={adult}
        />
      ))}
      <FormAmount
        control={form.control}
        name="roundingStep"
        currency={currency}
        label={t('fareRules.step')}
        hint={t('fareRules.stepHint')}
        placeholder={format.plainMoney(wholeUnit(currency), currency)}
      />
      <FormAmount
        control={example}
        name="adult"
        currency={currency}
        label={t('fareRules.exampleFare')}
        hint={t('fareRules.exampleHint')}
        placeholder={format.plainMoney(EXAMPLE_FARE, currency)}
      />
    </Screen>
  );
};
