import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  SCOPES,
  endToEndFare,
  fillSchema,
  filled,
  pairCount,
} from '@farestub/core/fareGrid';
import type {FareMatrix, Stop} from '@farestub/core/model';
import {wholeUnit} from '@farestub/core/money';
import {
  Banner,
  Button,
  FormAmount,
  FormChoice,
  FormDecimal,
  KeyValue,
  Row,
  Sheet,
} from '../../../Components';
import {useAppForm, useAppSelector, useFormat} from '../../../hooks';
import {selectSettings} from '../../../redux/catalogSlice';
import type {Chart} from './useChart';

interface Props {
  stops: Stop[];
  chart: Chart;
  onFilled(fares: FareMatrix): void;
  onClose(): void;
}

export const FillSheet = ({
  stops,
  chart,
  onFilled,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {currency, roundingStep} = useAppSelector(selectSettings);
  const form = useAppForm({
    schema: fillSchema,
    defaultValues: {
      by: 'stage',
      scope: chart.missing > 0 ? 'missing' : 'all',
      ...{step: roundingStep ?? wholeUnit(currency)},
    },
    onSubmit: values => onFilled(filled(chart.fares, stops, values)),
  });
  const {control} = form;
  const typed = useWatch({control});
  const byDistance = typed.by === 'distance';
  const unlocated = byDistance && stops.find(({lat}) => lat === null);
  const fill = !unlocated && fillSchema.safeParse(typed).data;
  const hasFares = chart.missing < pairCount(stops.length);

  const amount = (
    name: 'baseFare' | 'perStageFare' | 'perKm' | 'step',
  ): ReactNode => (
    <FormAmount
      key={name}
      control={control}
      name={name}
      currency={currency}
      label={t(`formula.${name}`)}
    />
  );

  return (
    <Sheet
      visible
      title={t('fill.title')}
      subtitle={byDistance ? t('fill.distanceHint') : undefined}
      dirty={Object.keys(form.formState.dirtyFields).some(
        name => name !== 'by',
      )}
      onClose={onClose}>
      <FormChoice
        control={control}
        name="by"
        label={t('fill.title')}
        hideLabel
        options={(['stage', 'distance'] as const).map(value => ({
          value,
          label: t(`fill.by.${value}`),
        }))}
      />
      {unlocated ? (
        <Banner
          tone="warning"
          title={t('refusals.stageUnlocated', {name: unlocated.name})}
          message={t('fill.unlocatedAdvice')}
        />
      ) : (
        <>
          <Row equal>
            {amount('baseFare')}
            {byDistance ? (
              <FormDecimal
                control={control}
                name="baseKm"
                label={t('formula.baseKm')}
                suffix={t('formula.km')}
              />
            ) : (
              amount('perStageFare')
            )}
          </Row>
          {byDistance && (
            <Row equal>
              {amount('perKm')}
              {amount('step')}
            </Row>
          )}
          {hasFares && chart.missing > 0 && (
            <FormChoice
              control={control}
              name="scope"
              label={t('fill.scope')}
              options={SCOPES.map(value => ({
                value,
                label: t(`fill.scopes.${value}`),
              }))}
            />
          )}
          <KeyValue
            label={t('formula.endToEnd')}
            value={fill ? money(endToEndFare(stops, fill), currency) : '–'}
          />
          <Button
            label={t(
              hasFares && typed.scope === 'all' ? 'fill.replace' : 'fill.apply',
            )}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
    </Sheet>
  );
};
