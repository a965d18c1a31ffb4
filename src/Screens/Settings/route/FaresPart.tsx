import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {stageFormulaSchema} from '@farestub/core/fareGrid';
import {fareByStages} from '@farestub/core/fares';
import {
  Card,
  FormAmount,
  FormChoice,
  KeyValue,
  Row,
  Text,
} from '../../../Components';
import {useAppSelector, useFormat} from '../../../hooks';
import {selectSettings} from '../../../redux/catalogSlice';
import {MatrixSummary} from './MatrixSummary';
import type {RouteDraft} from './useRouteDraft';

const MODES = ['perStage', 'matrix'] as const;

export const FaresPart = ({draft}: {draft: RouteDraft}): ReactNode => {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {currency} = useAppSelector(selectSettings);
  const {control} = draft.form;
  const [mode, baseFare, perStageFare] = useWatch({
    control,
    name: ['fareMode', 'baseFare', 'perStageFare'],
  });
  const formula = stageFormulaSchema.safeParse({baseFare, perStageFare}).data;
  const longest = draft.plan.stages.length - 1;
  const spans = [...[1, 2, 3].filter(span => span < longest), longest];

  return (
    <>
      <FormChoice
        control={control}
        name="fareMode"
        label={t('routeEditor.fareMode')}
        options={MODES.map(value => ({
          value,
          label: t(`routeEditor.modes.${value}`),
        }))}
      />
      <Text variant="caption" color="muted">
        {t(`routeEditor.modeHints.${mode}`)}
      </Text>
      {mode === 'matrix' ? (
        draft.part === 'fares' && <MatrixSummary draft={draft} />
      ) : (
        <>
          <Row equal>
            {(['baseFare', 'perStageFare'] as const).map(name => (
              <FormAmount
                key={name}
                control={control}
                name={name}
                currency={currency}
                label={t(`formula.${name}`)}
              />
            ))}
          </Row>
          {formula && longest > 0 && (
            <Card label={t('routeEditor.adultPays')}>
              {spans.map(count => (
                <KeyValue
                  key={count}
                  label={
                    count === longest
                      ? t('formula.endToEnd')
                      : t('routeEditor.span', {count})
                  }
                  value={money(
                    fareByStages(formula, {fromOrder: 1, toOrder: count + 1}),
                    currency,
                  )}
                  strong={count === longest}
                />
              ))}
            </Card>
          )}
        </>
      )}
    </>
  );
};
