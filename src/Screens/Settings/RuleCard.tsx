import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {unitFare} from '@farestub/core/fares';
import {fareRuleSchema} from '@farestub/core/model';
import type {Currency, FareRule} from '@farestub/core/model';
import {
  Card,
  FormAmount,
  FormWhole,
  IconDisc,
  Row,
  SegmentedTabs,
  Text,
} from '../../Components';
import type {IconName} from '../../Components';
import {SPACE} from '../../constant';
import {useFormat} from '../../hooks';
import type {AppForm} from '../../hooks';
import type {RulesForm} from './rulesForm';

const KINDS = ['off', 'percent', 'flat'] as const;

const ICONS: Record<FareRule['type'], IconName> = {
  child: 'human-child',
  concession: 'school-outline',
  luggage: 'bag-suitcase-outline',
};

interface Props {
  form: AppForm<RulesForm>;
  type: FareRule['type'];
  currency: Currency;
  /** The adult fare that the example starts from. */
  adult: number;
}

export const RuleCard = ({form, type, currency, adult}: Props): ReactNode => {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {control} = form;
  const [typed, step] = useWatch({control, name: [type, 'roundingStep']});
  const kind = typed.valueKind;
  const rule = fareRuleSchema.safeParse(typed).data;
  const fare =
    rule &&
    unitFare(
      {currency, roundingStep: step || null, rules: [rule]},
      type,
      adult,
    );

  const changeKind = (valueKind: (typeof KINDS)[number]): void => {
    if (valueKind !== kind) {
      // 20 percent must not turn into 20 minor units.
      form.setValue(`${type}.value`, null as never, {shouldDirty: true});
      form.setValue(`${type}.valueKind`, valueKind, {shouldDirty: true});
      form.clearErrors(type);
    }
  };

  const field = kind !== 'off' && {
    control,
    name: `${type}.value` as const,
    label: t(`fareRules.${type}.${kind}`),
  };

  return (
    <View role="group" aria-label={t(`ticketTypes.${type}`)}>
      <Card style={styles.card}>
        <Row>
          <IconDisc
            name={ICONS[type]}
            tone={field ? 'primary' : 'neutral'}
            size={40}
          />
          <View style={styles.words}>
            <Text variant="subheading">{t(`ticketTypes.${type}`)}</Text>
            <Text
              aria-live="polite"
              variant="caption"
              color={rule ? 'success' : 'muted'}>
              {typeof fare === 'number'
                ? t(`fareRules.${type}.example`, {
                    adult: money(adult, currency),
                    fare: money(fare, currency),
                  })
                : t(field ? 'fareRules.awaited' : `fareRules.${type}.off`)}
            </Text>
          </View>
        </Row>
        <SegmentedTabs
          kind="choice"
          label={t('fareRules.kind')}
          options={KINDS.map(value => ({
            value,
            label: t(`fareRules.kinds.${value}`),
          }))}
          value={kind}
          onChange={changeKind}
        />
        {field &&
          (kind === 'percent' ? (
            <FormWhole {...field} suffix="%" />
          ) : (
            <FormAmount {...field} currency={currency} />
          ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({card: {gap: SPACE.gap}, words: {flex: 1}});
