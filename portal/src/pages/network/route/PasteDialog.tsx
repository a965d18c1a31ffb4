import {countMissing, pairCount} from '@farestub/core/fareGrid';
import {Alert, Button, Group, Paper, Stack} from '@mantine/core';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {Dialog} from '../../../components';
import {useFormat} from '../../../hooks';
import {CellsInput} from '../CellsInput';
import {ProblemList} from '../ProblemList';
import type {Chart} from './chart';
import {pasteTable} from './pasteChart';
import type {PasteSettings} from './pasteChart';

const KINDS = {
  stops: {
    title: 'Paste a stop list',
    placeholder:
      'Stop\tLatitude\tLongitude\nPlaza\t14.5001\t121.0001\nPier\t14.5304\t121.0304',
    description:
      'A stop on each line, in order; names alone will do. The list replaces the stages, and those that stay keep their fares.',
  },
  fares: {
    title: 'Paste a fare chart',
    placeholder: '\tPlaza\tMarket\nMarket\t13\nPier\t17\t15',
    description:
      'A square or a triangle with the names of the stops, or From, To, Fare rows. For amounts alone, click a cell of the grid and paste there.',
  },
};

export interface Paste {
  kind: keyof typeof KINDS;
  text: string;
}

interface Props {
  paste: Paste;
  chart: Chart;
  settings: PasteSettings;
  onPaste: (chart: Chart, hasFares: boolean) => void;
  onClose: () => void;
}

const Outcome = ({stages, fares}: Chart): ReactNode => {
  const {count, number} = useFormat();
  const pairs = pairCount(stages.length);
  const priced = pairs - countMissing(fares);
  return (
    <Alert role="status" color="green">
      {count(stages.length, 'stage')}, from {stages[0]?.name} to{' '}
      {stages.at(-1)?.name}
      {priced > 0 && `, with ${number(priced)} of ${count(pairs, 'fare')} set`}.
    </Alert>
  );
};

export const PasteDialog = ({
  paste,
  chart,
  settings,
  onPaste,
  onClose,
}: Props): ReactNode => {
  const {title, ...words} = KINDS[paste.kind];
  const [text, setText] = useState(paste.text);
  const pasted = useMemo(
    () => (text.trim() ? pasteTable(chart, text, settings) : undefined),
    [chart, text, settings],
  );

  return (
    <Dialog
      title={title}
      size="44rem"
      closeOnClickOutside={false}
      onClose={onClose}>
      <Stack>
        <CellsInput
          {...words}
          data-autofocus
          value={text}
          onChange={event => setText(event.currentTarget.value)}
        />
        {pasted && pasted.problems.length > 0 && (
          <Paper withBorder style={{overflow: 'clip'}}>
            <ProblemList problems={pasted.problems} maxHeight={200} />
          </Paper>
        )}
        {pasted?.chart && <Outcome {...pasted.chart} />}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
          <Button
            disabled={!pasted?.chart}
            onClick={() =>
              pasted?.chart && onPaste(pasted.chart, pasted.hasFares)
            }>
            Use these cells
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
};
