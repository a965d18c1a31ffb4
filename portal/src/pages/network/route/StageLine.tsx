import type {Stop} from '@farestub/core/model';
import {Text} from '@mantine/core';
import {useVirtualizer} from '@tanstack/react-virtual';
import {useState} from 'react';
import type {ReactNode} from 'react';
import classes from './StageLine.module.css';

const ROW_PX = 52;

interface Props {
  stages: readonly Stop[];
  /** Buttons at the end of a stage's row. */
  actions?: (stop: Stop, order: number) => ReactNode;
}

/** A route's stages down a line. Only those in view are drawn. */
export const StageLine = ({stages, actions}: Props): ReactNode => {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const rows = useVirtualizer({
    count: stages.length,
    getScrollElement: () => scroller,
    estimateSize: () => ROW_PX,
    overscan: 2,
  });

  return (
    <div
      ref={setScroller}
      className={classes.scroller}
      role="group"
      aria-label="Stages"
      tabIndex={0}>
      <ol className={classes.line} style={{height: stages.length * ROW_PX}}>
        {rows.getVirtualItems().map(({index, start}) => {
          const stop = stages[index];
          return (
            stop && (
              <li
                key={index}
                aria-posinset={index + 1}
                aria-setsize={stages.length}
                className={classes.stage}
                style={{top: start, height: ROW_PX}}>
                <span
                  className={classes.dot}
                  data-end={
                    index === 0 || index === stages.length - 1 || undefined
                  }>
                  {index + 1}
                </span>
                <div className={classes.words}>
                  <Text size="sm" fw={600} truncate title={stop.name}>
                    {stop.name}
                  </Text>
                  <Text size="xs" c="dimmed" truncate>
                    {stop.lat === null
                      ? 'No coordinates'
                      : `${stop.lat.toFixed(5)}, ${stop.lng?.toFixed(5)} · ${stop.radiusM} m`}
                  </Text>
                </div>
                {actions?.(stop, index + 1)}
              </li>
            )
          );
        })}
      </ol>
    </div>
  );
};
