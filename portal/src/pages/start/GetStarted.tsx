import {getAccount} from '@farestub/core/api/account';
import {listRoutes} from '@farestub/core/api/network';
import {
  Alert,
  Badge,
  Box,
  Button,
  Group,
  Paper,
  Progress,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import {
  IconCheck,
  IconDeviceMobile,
  IconRoute,
  IconUserPlus,
} from '@tabler/icons-react';
import type {TablerIcon} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';
import {useRead} from '../../api';
import {IconDisc, Page} from '../../components';
import {useFormat} from '../../hooks';
import {isSetUp, useAccount} from '../../session/account';
import {LinkDetails} from '../devices/LinkDetails';

const REFRESH_MS = 5_000;

interface Step {
  title: string;
  text: string;
  icon: TablerIcon;
  /** How many of `unit` there are. One is enough. */
  made: number;
  unit: string;
  controls: ReactNode;
}

const StepCard = ({
  title,
  text,
  icon,
  made,
  unit,
  controls,
}: Step): ReactNode => {
  const {count} = useFormat();
  return (
    <Paper component="li" withBorder radius="lg" p="lg">
      <Group align="flex-start" wrap="nowrap">
        {made > 0 ? (
          <IconDisc icon={IconCheck} tone="green" size={44} />
        ) : (
          <IconDisc icon={icon} size={44} />
        )}
        <Box flex={1} miw={0}>
          <Group justify="space-between" gap="xs">
            <Title order={2}>{title}</Title>
            {made > 0 && <Badge color="green">Done: {count(made, unit)}</Badge>}
          </Group>
          <Text size="sm" c="dimmed" mt={2} mb="md">
            {text}
          </Text>
          {controls}
        </Box>
      </Group>
    </Paper>
  );
};

export const GetStarted = (): ReactNode => {
  // The last step happens on a phone, so the page watches for it.
  useRead(getAccount, {}, {everyMs: REFRESH_MS});
  const account = useAccount();
  const {routes, staff, devices} = account.counts;
  const {count} = useFormat();
  const unpricedCount = useRead(listRoutes, {
    query: {page: 1, pageSize: 1, fares: 'none'},
  }).data?.total;
  const steps: Step[] = [
    {
      title: 'Add your routes and fares',
      text: 'Import a GTFS feed, or stop lists and fare charts from a spreadsheet. You see a preview before anything changes.',
      icon: IconRoute,
      made: routes,
      unit: 'route',
      controls: (
        <Group gap="xs">
          <Button
            component={Link}
            to="/import"
            variant={routes ? 'default' : 'filled'}>
            Import routes
          </Button>
          <Button component={Link} to="/routes/new" variant="subtle">
            Enter one by hand
          </Button>
        </Group>
      ),
    },
    {
      title: 'Add a conductor',
      text: 'Each conductor and driver signs in with a staff ID and password of their own.',
      icon: IconUserPlus,
      made: staff,
      unit: 'staff member',
      controls: (
        <Button
          component={Link}
          to="/people"
          variant={routes && !staff ? 'filled' : 'default'}>
          Add staff
        </Button>
      ),
    },
    {
      title: 'Sign in on a phone',
      text: "Open Farestub on the phone and link it to an operator. Enter these two, then the conductor's staff ID and password.",
      icon: IconDeviceMobile,
      made: devices,
      unit: 'phone',
      controls: <LinkDetails />,
    },
  ];
  const done = steps.filter(step => step.made > 0).length;

  return (
    <Page
      title="Get started"
      description={`Three steps take ${account.operator.name} to its first ticket.`}>
      <Stack maw="48rem">
        <Group wrap="nowrap">
          <Progress
            value={(100 * done) / steps.length}
            aria-label="Steps done"
            flex={1}
          />
          <Text size="sm" fw={700}>
            {done} of {steps.length} done
          </Text>
        </Group>
        {unpricedCount !== undefined && unpricedCount > 0 && (
          <Alert
            color="yellow"
            title={`${count(unpricedCount, 'route has', 'routes have')} no fares`}
            role="status">
            <Group justify="space-between" gap="xs">
              A route sells no ticket until it has fares.
              <Button
                component={Link}
                to="/routes?fares=none"
                variant="default">
                Show routes without fares
              </Button>
            </Group>
          </Alert>
        )}
        {isSetUp(account) && unpricedCount === 0 && (
          <Alert color="green" title="Ready to sell" role="status">
            Start a trip on the phone, and the bus shows under Live fleet.
          </Alert>
        )}
        <Stack component="ol" gap="sm" m={0} p={0}>
          {steps.map(step => (
            <StepCard key={step.title} {...step} />
          ))}
        </Stack>
      </Stack>
    </Page>
  );
};
