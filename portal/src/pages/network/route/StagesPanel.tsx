import {LIMITS} from '@farestub/core/model';
import type {Stop} from '@farestub/core/model';
import {Button, Text} from '@mantine/core';
import {
  IconArrowBackUp,
  IconArrowDown,
  IconArrowUp,
  IconClipboardText,
  IconPencil,
  IconRowInsertTop,
  IconTrash,
} from '@tabler/icons-react';
import {useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {flushSync} from 'react-dom';
import {IconButton, Panel} from '../../../components';
import {useFormat} from '../../../hooks';
import {NextStage} from './NextStage';
import {Skippable} from './Skippable';
import {StageForm} from './StageForm';
import {StageLine} from './StageLine';
import {insertStage, placeStage, removeStage} from './chart';
import type {ChartEditor} from './useChart';

const MOVES = [
  {way: 'up', by: -1, icon: IconArrowUp},
  {way: 'down', by: 1, icon: IconArrowDown},
];

interface Props extends ChartEditor {
  radiusM: number;
  hasTooFew: boolean;
  onPasteList: (text: string) => void;
}

export const StagesPanel = ({
  chart,
  change,
  undo,
  radiusM,
  hasTooFew,
  onPasteList,
}: Props): ReactNode => {
  const {count} = useFormat();
  const list = useRef<HTMLDivElement>(null);
  /** Without a `stop`, a new stage is going in at `order`. */
  const [editing, setEditing] = useState<{order: number; stop?: Stop}>();
  const total = chart.stages.length;
  const isFull = total >= LIMITS.stagesPerRoute;
  const newStop = (name: string): Stop => ({
    name,
    lat: null,
    lng: null,
    radiusM,
  });

  const actions = (stop: Stop, order: number): ReactNode => (
    <>
      {MOVES.map(({way, by, icon}) => {
        const isAtEnd = order + by < 1 || order + by > total;
        const move = (): void => {
          change(placeStage(chart, order, order + by, stop));
          // The focus goes along, so that pressing again moves the same stage.
          list.current
            ?.querySelector<HTMLElement>(
              `[aria-posinset="${order + by}"] [data-way="${way}"]`,
            )
            ?.focus();
        };
        return (
          <IconButton
            key={way}
            icon={icon}
            label={`Move ${stop.name} ${way}`}
            mod={{way, disabled: isAtEnd}}
            aria-disabled={isAtEnd}
            onClick={() => isAtEnd || move()}
          />
        );
      })}
      <IconButton
        icon={IconRowInsertTop}
        label={`Insert a stage before ${stop.name}`}
        disabled={isFull}
        onClick={() => setEditing({order})}
      />
      <IconButton
        icon={IconPencil}
        label={`Edit ${stop.name}`}
        onClick={() => setEditing({order, stop})}
      />
      <IconButton
        icon={IconTrash}
        label={`Remove ${stop.name}`}
        onClick={() => change(removeStage(chart, order))}
      />
    </>
  );

  return (
    <Panel
      flush
      title="Stages"
      description={
        total > 0
          ? `${count(total, 'stage')}, in the forward direction.`
          : 'In the forward direction.'
      }
      actions={
        <>
          {undo && (
            <IconButton icon={IconArrowBackUp} label="Undo" onClick={undo} />
          )}
          <Button
            variant="default"
            leftSection={<IconClipboardText size={18} aria-hidden />}
            onClick={() => onPasteList('')}>
            Paste a stop list
          </Button>
        </>
      }>
      <div ref={list}>
        {total > 0 ? (
          <Skippable label="Skip the stages">
            <StageLine stages={chart.stages} actions={actions} />
          </Skippable>
        ) : (
          <Text size="sm" c="dimmed" px="lg">
            Type each stop and press Enter, or paste them all at once. The
            reverse trip is worked out for you.
          </Text>
        )}
      </div>
      <NextStage
        isFull={isFull}
        error={hasTooFew ? 'A route needs at least two stages' : undefined}
        onPasteList={onPasteList}
        onAdd={name => {
          flushSync(() => change(insertStage(chart, total + 1, newStop(name))));
          const scroller = list.current?.querySelector('[role=group]');
          scroller?.scrollTo({top: scroller.scrollHeight});
        }}
      />
      {editing && (
        <StageForm
          title={editing.stop ? `Edit ${editing.stop.name}` : 'Insert a stage'}
          stop={editing.stop ?? newStop('')}
          order={editing.order}
          lastOrder={editing.stop ? total : total + 1}
          onDone={(stop, order) =>
            change(
              editing.stop
                ? placeStage(chart, editing.order, order, stop)
                : insertStage(chart, order, stop),
            )
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
};
