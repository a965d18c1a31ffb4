import {listTrips} from '@farestub/core/api/reports';
import {listDays, periodOf, shiftDay} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';
import {
  Button,
  Divider,
  Group,
  Popover,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import {
  IconCalendar,
  IconChevronLeft,
  IconChevronRight,
} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useSchemaForm} from '../forms/useSchemaForm';
import {useFormat} from '../hooks/useFormat';
import {lastDays, usePeriod} from '../hooks/usePeriod';
import {useUrlParams} from '../hooks/useUrlParams';
import {IconButton} from './IconButton';

const presetsOn = (today: string): [string, Period][] => [
  ['Today', periodOf('day', today)],
  ['Yesterday', periodOf('day', shiftDay(today, -1))],
  ['This week', periodOf('week', today)],
  ['Last week', periodOf('week', shiftDay(today, -1, 'week'))],
  ['This month', periodOf('month', today)],
  ['Last month', periodOf('month', shiftDay(today, -1, 'month'))],
  ['Last 30 days', lastDays(30, today)],
  ['Last 365 days', lastDays(365, today)],
];

const isSame = (a: Period, b: Period): boolean =>
  a.from === b.from && a.to === b.to;

const neighbour = (period: Period, step: 1 | -1): Period => {
  if (isSame(period, periodOf('month', period.from))) {
    return periodOf('month', shiftDay(period.from, step, 'month'));
  }
  const days = listDays(period).length * step;
  return {from: shiftDay(period.from, days), to: shiftDay(period.to, days)};
};

interface OwnDatesProps {
  period: Period;
  onPick: (period: Period) => void;
}

const OwnDates = ({period, onPick}: OwnDatesProps): ReactNode => {
  const {form, submit} = useSchemaForm({
    schema: listTrips.query,
    initialValues: {...period},
    onSubmit: async picked => onPick(picked),
  });
  return (
    <form onSubmit={submit} noValidate>
      <SimpleGrid cols={2} spacing="xs">
        <TextInput
          type="date"
          label="First day"
          {...form.getInputProps('from')}
        />
        <TextInput type="date" label="Last day" {...form.getInputProps('to')} />
      </SimpleGrid>
      <Button type="submit" variant="default" fullWidth mt="sm">
        Show these days
      </Button>
    </form>
  );
};

/** Sets the period that `usePeriod` reads. */
export const PeriodPicker = (): ReactNode => {
  const period = usePeriod();
  const format = useFormat();
  const [, setParams] = useUrlParams();
  const [isOpen, setOpen] = useState(false);
  const today = format.today();
  const pick = ({from, to}: Period): void => {
    setParams({from, to});
    setOpen(false);
  };

  return (
    <Group gap={4} wrap="nowrap">
      <IconButton
        icon={IconChevronLeft}
        label="Earlier period"
        variant="default"
        onClick={() => pick(neighbour(period, -1))}
      />
      <Popover
        opened={isOpen}
        onChange={setOpen}
        position="bottom-start"
        width={360}
        shadow="md"
        trapFocus
        returnFocus>
        <Popover.Target>
          <Button
            variant="default"
            aria-label={`Period: ${format.period(period)}`}
            leftSection={<IconCalendar size={18} aria-hidden />}
            onClick={() => setOpen(!isOpen)}>
            {format.period(period)}
          </Button>
        </Popover.Target>
        <Popover.Dropdown p="md">
          <SimpleGrid cols={2} spacing="xs" verticalSpacing={6}>
            {presetsOn(today).map(([name, preset]) => (
              <Button
                key={name}
                variant={isSame(preset, period) ? 'filled' : 'light'}
                aria-pressed={isSame(preset, period)}
                onClick={() => pick(preset)}>
                {name}
              </Button>
            ))}
          </SimpleGrid>
          <Divider my="sm" />
          <OwnDates period={period} onPick={pick} />
        </Popover.Dropdown>
      </Popover>
      <IconButton
        icon={IconChevronRight}
        label="Later period"
        variant="default"
        onClick={() => pick(neighbour(period, 1))}
      />
    </Group>
  );
};
