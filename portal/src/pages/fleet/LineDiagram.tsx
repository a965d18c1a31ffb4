import type {Bus} from '@farestub/core/api/reports';
import {firstOrder, inTravelOrder, stagesAhead} from '@farestub/core/stages';
import {Group, Text, ThemeIcon} from '@mantine/core';
import {IconBus} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import classes from './Fleet.module.css';

/** Past this many stages their dots would crowd, so only the ends get one. */
const MOST_DOTS = 20;
const AHEAD = 'var(--mantine-color-default-border)';

/** A bus on its route, drawn from left to right whichever way it runs. */
export const LineDiagram = ({bus}: {bus: Bus}): ReactNode => {
  const {direction, stageNames, currentStageOrder} = bus;
  if (stageNames.length === 0) {
    return (
      <Text className={classes.line} size="sm" c="dimmed">
        At stage {currentStageOrder}. The phone has not sent its stops yet.
      </Text>
    );
  }
  const names = inTravelOrder(direction, stageNames);
  const last = names.length - 1;
  const here = stagesAhead(
    direction,
    firstOrder(direction, names.length),
    currentStageOrder,
  );
  const along = (index: number): string => `${(100 * index) / last}%`;
  const tone = bus.silent ? 'gray' : 'brand';
  const passed = `var(--mantine-color-${tone}-filled)`;

  return (
    <div
      className={classes.line}
      role="img"
      aria-label={`At ${names[here]}, stage ${here + 1} of ${names.length} from ${names[0]} to ${names[last]}`}>
      <div
        className={classes.stage}
        style={{left: along(here), translate: `-${along(here)}`}}>
        <Text size="sm" fw={700} truncate>
          {names[here]}
        </Text>
        <Text size="xs" c="dimmed" flex="none">
          {here + 1} of {names.length}
        </Text>
      </div>
      <div className={classes.track}>
        <svg>
          <line
            x1={0}
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={AHEAD}
            strokeWidth={2}
          />
          <line
            x1={0}
            x2={along(here)}
            y1="50%"
            y2="50%"
            stroke={passed}
            strokeWidth={4}
          />
          {(names.length > MOST_DOTS ? [0, last] : [...names.keys()]).map(
            index => (
              <circle
                key={index}
                cx={along(index)}
                cy="50%"
                r={index % last === 0 ? 5 : 3.5}
                fill="var(--fs-card)"
                stroke={index <= here ? passed : AHEAD}
                strokeWidth={2}
              />
            ),
          )}
        </svg>
        <ThemeIcon
          className={classes.marker}
          variant="filled"
          color={tone}
          size={24}
          radius="xl"
          left={along(here)}>
          <IconBus size={15} />
        </ThemeIcon>
      </div>
      <Group gap="lg" wrap="nowrap" justify="space-between">
        <Text size="xs" c="dimmed" truncate>
          {names[0]}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {names[last]}
        </Text>
      </Group>
    </div>
  );
};
