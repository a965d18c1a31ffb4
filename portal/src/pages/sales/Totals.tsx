import type {SalesTotals} from '@farestub/core/api/reports';
import type {Currency} from '@farestub/core/model';
import type {Tally} from '@farestub/core/reports';
import {Group, Progress, SimpleGrid, Stack, Text} from '@mantine/core';
import {
  IconCoins,
  IconReceipt,
  IconScale,
  IconUsers,
} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Panel, StatTiles} from '../../components';
import {useFormat} from '../../hooks';
import {PAYMENT_LABELS, TICKET_TYPE_LABELS} from '../labels';

interface Props {
  totals: SalesTotals;
  currency: Currency;
}

export const TotalTiles = ({
  totals,
  currency,
  passengersNote,
}: Props & {passengersNote?: string}): ReactNode => {
  const {count, money, number} = useFormat();
  const {sales, voids} = totals;
  return (
    <StatTiles
      stats={[
        {
          label: 'Sales',
          value: money(sales.amount, currency),
          note:
            count(sales.tickets, 'ticket') +
            (voids.tickets > 0 ? `, ${count(voids.tickets, 'void')}` : ''),
          icon: IconCoins,
          tone: 'green',
        },
        {
          label: 'Passengers',
          value: number(totals.passengers),
          note: passengersNote,
          icon: IconUsers,
        },
        {
          label: 'Expenses',
          value: money(totals.expenses, currency),
          note: 'paid on the road',
          icon: IconReceipt,
          tone: 'yellow',
        },
        {
          label: 'Net',
          value: money(totals.net, currency),
          note: 'sales less expenses',
          icon: IconScale,
        },
      ]}
    />
  );
};

interface SharesProps<Name extends string> extends Props {
  title: string;
  labels: Record<Name, string>;
  tallies: Record<Name, Tally>;
}

const Shares = <Name extends string>({
  title,
  labels,
  tallies,
  totals,
  currency,
}: SharesProps<Name>): ReactNode => {
  const {count, money} = useFormat();
  return (
    <Panel title={title}>
      <Stack component="ul" aria-label={title} gap="sm" m={0} p={0}>
        {(Object.keys(labels) as Name[]).map(name => (
          <Stack component="li" key={name} gap={4}>
            <Group gap="xs" align="baseline">
              <Text size="sm" fw={600}>
                {labels[name]}
              </Text>
              <Text size="xs" c="dimmed" flex={1}>
                {count(tallies[name].tickets, 'ticket')}
              </Text>
              <Text size="sm" fw={700}>
                {money(tallies[name].amount, currency)}
              </Text>
            </Group>
            <Progress
              value={(100 * tallies[name].amount) / (totals.sales.amount || 1)}
              size={6}
              bg="var(--fs-quiet)"
              aria-hidden
            />
          </Stack>
        ))}
      </Stack>
    </Panel>
  );
};

export const Breakdowns = (props: Props): ReactNode => (
  <SimpleGrid cols={{base: 1, sm: 2}} spacing="lg">
    <Shares
      {...props}
      title="By payment"
      labels={PAYMENT_LABELS}
      tallies={props.totals.byPayment}
    />
    <Shares
      {...props}
      title="By ticket type"
      labels={TICKET_TYPE_LABELS}
      tallies={props.totals.byType}
    />
  </SimpleGrid>
);
