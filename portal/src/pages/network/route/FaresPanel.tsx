import {stageFormulaSchema} from '@farestub/core/fareGrid';
import {fareByStages} from '@farestub/core/fares';
import {Paper, SegmentedControl, SimpleGrid} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {IconTable} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {EmptyState, Facts, Panel} from '../../../components';
import {useFormat} from '../../../hooks';
import {StageFormulaFields} from '../grid/StageFormulaFields';
import {optionsOf} from '../labels';
import {GridEditor} from './GridEditor';
import type {GridEditorProps} from './GridEditor';
import type {RouteValues} from './routeValues';

const MODES = optionsOf({perStage: 'Per stage', matrix: 'Fare grid'});

interface FormProps {
  form: UseFormReturnType<RouteValues>;
}

const Formula = ({form}: FormProps): ReactNode => {
  const {money, count} = useFormat();
  const formula = stageFormulaSchema.safeParse(form.values).data;
  const longest = Math.max(3, form.values.chart.stages.length - 1);
  const examples = [1, 2, longest].map(stages => [
    count(stages, 'stage'),
    formula
      ? money(fareByStages(formula, {fromOrder: 1, toOrder: stages + 1}))
      : '–',
  ]);
  return (
    <SimpleGrid
      cols={{base: 1, lg: 2}}
      spacing="lg"
      px="lg"
      pb="lg"
      style={{alignItems: 'center'}}>
      <StageFormulaFields getInputProps={form.getInputProps} />
      <Paper bg="var(--fs-quiet)" p="md" role="group" aria-label="Examples">
        <Facts cols={3} facts={Object.fromEntries(examples)} />
      </Paper>
    </SimpleGrid>
  );
};

export const FaresPanel = ({
  form,
  ...grid
}: FormProps & GridEditorProps): ReactNode => {
  const isGrid = form.values.fareMode === 'matrix';
  return (
    <Panel
      flush
      title="Adult fares"
      description={
        isGrid
          ? 'A fare for each pair of stages. Type, move with the arrow keys, or paste from a spreadsheet.'
          : 'One formula prices every ride by the stages travelled.'
      }
      actions={
        <SegmentedControl
          aria-label="Fare mode"
          data={MODES}
          {...form.getInputProps('fareMode')}
        />
      }>
      {!isGrid ? (
        <Formula form={form} />
      ) : grid.chart.stages.length < 2 ? (
        <EmptyState
          icon={IconTable}
          title="No rides to price yet"
          hint="The grid appears once the route has two stages."
        />
      ) : (
        <GridEditor {...grid} />
      )}
    </Panel>
  );
};
