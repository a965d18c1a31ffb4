import {endToEndFare, fillSchema, metresAlong} from '@farestub/core/fareGrid';
import type {Fill, FillScope} from '@farestub/core/fareGrid';
import type {Stop} from '@farestub/core/model';
import {wholeUnit} from '@farestub/core/money';
import {Alert, Group, Radio, SegmentedControl, SimpleGrid} from '@mantine/core';
import type {ReactNode} from 'react';
import {failureOf} from '../../../api';
import {AmountInput, FormModal} from '../../../forms';
import {useFormat} from '../../../hooks';
import {UnitInput} from '../UnitInput';
import {optionsOf} from '../labels';
import {StageFormulaFields} from './StageFormulaFields';

const WAYS = optionsOf({stage: 'By stage', distance: 'By distance'});

const Example = ({
  stops,
  values,
}: {
  stops: Stop[];
  values: {by: string};
}): ReactNode => {
  const {money, number, count} = useFormat();
  const fill = fillSchema.safeParse(values).data;
  try {
    const length =
      values.by === 'stage'
        ? count(stops.length - 1, 'stage')
        : `${number(Math.round((metresAlong(stops).at(-1) ?? 0) / 100) / 10)} km in straight lines between stages`;
    return (
      <Alert role="status">
        {stops[0]?.name} to {stops.at(-1)?.name} is {length}
        {fill && (
          <>
            , and costs <b>{money(endToEndFare(stops, fill))}</b>
          </>
        )}
        .
      </Alert>
    );
  } catch (thrown) {
    return (
      <Alert role="status" color="yellow">
        {failureOf(thrown).message}.
      </Alert>
    );
  }
};

interface Props {
  title: string;
  /** Of the route that the example is worked on. */
  stops: Stop[];
  /** Where the choice of cells starts. Without it there is none to make. */
  scope?: FillScope;
  onFill: (fill: Fill) => void;
  onClose: () => void;
}

export const FillForm = ({
  title,
  stops,
  scope,
  onFill,
  onClose,
}: Props): ReactNode => {
  const {currency} = useFormat();
  return (
    <FormModal
      title={title}
      submitLabel="Fill"
      size="lg"
      schema={fillSchema}
      initialValues={{
        by: 'stage',
        scope: scope ?? 'all',
        baseFare: null,
        perStageFare: null,
        baseKm: '',
        perKm: null,
        step: wholeUnit(currency),
      }}
      onSubmit={async fill => onFill(fill)}
      onClose={onClose}>
      {({values, getInputProps}) => (
        <>
          <SegmentedControl
            aria-label="Formula"
            data={WAYS}
            {...getInputProps('by')}
          />
          {values.by === 'stage' ? (
            <StageFormulaFields getInputProps={getInputProps} />
          ) : (
            <SimpleGrid cols={2}>
              <AmountInput label="Base fare" {...getInputProps('baseFare')} />
              <UnitInput
                label="Covers the first"
                unit="km"
                allowDecimal
                {...getInputProps('baseKm')}
              />
              <AmountInput
                label="Each further kilometre"
                {...getInputProps('perKm')}
              />
              <AmountInput
                label="Round to the nearest"
                {...getInputProps('step')}
              />
            </SimpleGrid>
          )}
          {scope && (
            <Radio.Group label="Fares to fill" {...getInputProps('scope')}>
              <Group mt={4} gap="xl">
                <Radio
                  value="missing"
                  label="Only the missing ones"
                  iconColor="var(--fs-on-ink)"
                />
                <Radio
                  value="all"
                  label="All, replacing what is set"
                  iconColor="var(--fs-on-ink)"
                />
              </Group>
            </Radio.Group>
          )}
          <Example stops={stops} values={values} />
        </>
      )}
    </FormModal>
  );
};
