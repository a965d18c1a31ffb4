import {
  countMissing,
  filled,
  nextMissing,
  pairCount,
} from '@farestub/core/fareGrid';
import {Alert, Badge, Button, Group} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {
  IconArrowBackUp,
  IconCalculator,
  IconClipboardText,
} from '@tabler/icons-react';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {IconButton} from '../../../components';
import {useFormat} from '../../../hooks';
import {FareGrid} from '../grid/FareGrid';
import {FillForm} from '../grid/FillForm';
import {GridFooter} from '../grid/GridFooter';
import {useCursor} from '../grid/useCursor';
import {pasteBlock} from './pasteChart';
import type {PasteSettings} from './pasteChart';
import type {ChartEditor} from './useChart';

export interface GridEditorProps extends ChartEditor {
  settings: PasteSettings;
  onPasteChart: (text: string) => void;
}

export const GridEditor = ({
  chart,
  change,
  undo,
  settings,
  onPasteChart,
}: GridEditorProps): ReactNode => {
  const {count, number} = useFormat();
  const {stages, fares} = chart;
  const [isFilling, filling] = useDisclosure();
  const cursor = useCursor(fares, next => change({stages, fares: next}));
  const missing = useMemo(() => countMissing(fares), [fares]);
  const pairs = pairCount(stages.length);
  const scope = missing > 0 ? 'missing' : 'all';

  const paste = (text: string): void => {
    const pasted = pasteBlock(chart, text, cursor.cell, settings);
    return pasted ? change(pasted) : onPasteChart(text);
  };

  return (
    <>
      <Group px="lg" pb="sm" gap="xs">
        <Badge role="status" color={missing > 0 ? 'yellow' : 'green'}>
          {missing > 0
            ? `${number(missing)} of ${count(pairs, 'fare')} missing`
            : 'Every ride has a fare'}
        </Badge>
        {missing > 0 && (
          <Button
            variant="subtle"
            px="xs"
            onClick={() =>
              cursor.moveTo(nextMissing(fares, cursor.cell) ?? cursor.cell)
            }>
            Next missing
          </Button>
        )}
        <Group gap="xs" ml="auto">
          {undo && (
            <IconButton icon={IconArrowBackUp} label="Undo" onClick={undo} />
          )}
          <Button
            variant="default"
            leftSection={<IconClipboardText size={18} aria-hidden />}
            onClick={() => onPasteChart('')}>
            Paste a chart
          </Button>
          <Button
            variant="default"
            leftSection={<IconCalculator size={18} aria-hidden />}
            onClick={filling.open}>
            Fill fares
          </Button>
        </Group>
      </Group>
      {cursor.problem && (
        <Alert color="red" mx="lg" mb="sm">
          {cursor.problem}
        </Alert>
      )}
      <FareGrid {...chart} cursor={cursor} edits={{paste, undo}} />
      <GridFooter {...chart} cell={cursor.cell} />
      {isFilling && (
        <FillForm
          title="Fill the fare grid"
          stops={stages}
          scope={missing < pairs ? scope : undefined}
          onFill={fill => change({stages, fares: filled(fares, stages, fill)})}
          onClose={filling.close}
        />
      )}
    </>
  );
};
