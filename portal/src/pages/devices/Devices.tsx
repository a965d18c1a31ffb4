import {listDevices, updateDevice} from '@farestub/core/api/people';
import type {LinkedDevice} from '@farestub/core/api/people';
import {Badge, Button, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {IconDeviceMobile} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead, useWrite} from '../../api';
import {
  AddButton,
  Ago,
  Dialog,
  EmptyState,
  Page,
  PagedTable,
  Panel,
  SearchInput,
  Segments,
  TwoLines,
  confirm,
} from '../../components';
import type {Column} from '../../components';
import {choiceOf, useFormat, useListQuery, useUrlParams} from '../../hooks';
import {LinkDetails} from './LinkDetails';

const REFRESH_MS = 30_000;
const STATUSES = listDevices.query.shape.status.unwrap().options;

const Standing = ({
  device,
  latest,
}: {
  device: LinkedDevice;
  latest: number;
}): ReactNode => {
  if (device.revokedAt) {
    return <Badge color="red">Revoked</Badge>;
  }
  return device.configVersion < latest ? (
    <Badge color="yellow">Behind: version {device.configVersion}</Badge>
  ) : (
    <Badge color="green">Up to date</Badge>
  );
};

const RevokeButton = ({device}: {device: LinkedDevice}): ReactNode => {
  const update = useWrite(updateDevice);
  const revoked = device.revokedAt === null;
  const verb = revoked ? 'Revoke' : 'Restore';
  const ask = (): void =>
    confirm({
      title: `${verb} ${device.staffName}'s phone?`,
      body: revoked
        ? 'It can no longer sign in, sync or take wallet payments. Sales that it has not sent stay on it, and arrive if you restore it.'
        : 'It can sign in again, and will send the sales that it has kept.',
      confirmLabel: verb,
      danger: revoked,
      action: () => update({params: {id: device.id}, body: {revoked}}),
      done: revoked ? 'Phone revoked' : 'Phone restored',
    });
  return (
    <Button
      size="xs"
      variant="default"
      aria-label={`${verb} phone ${device.id}`}
      onClick={ask}>
      {verb}
    </Button>
  );
};

export const Devices = (): ReactNode => {
  const [params] = useUrlParams();
  const {count, dateTime, number} = useFormat();
  const [isLinking, linking] = useDisclosure();
  const status = choiceOf(STATUSES, params.status);
  const devices = useRead(
    listDevices,
    {query: {...useListQuery(), status}},
    {everyMs: REFRESH_MS},
  );
  const {configVersion, counts} = devices.data ?? {};
  const counted = (label: string, value?: number): string =>
    value === undefined ? label : `${label} (${number(value)})`;

  const columns: Column<LinkedDevice>[] = [
    {
      header: 'Phone',
      cell: device => (
        <TwoLines top={device.model || 'Unknown model'} bottom={device.id} />
      ),
    },
    {
      header: 'Last signed in',
      cell: device => (
        <TwoLines
          top={device.staffName}
          bottom={
            device.relinkedAt && `Linked again ${dateTime(device.relinkedAt)}`
          }
        />
      ),
    },
    {header: 'App', cell: device => device.appVersion, wideOnly: true},
    {
      header: 'Last heard',
      cell: ({lastHeardAt, backlog}) => (
        <>
          {lastHeardAt ? <Ago instant={lastHeardAt} /> : 'Not yet'}
          {backlog > 0 && (
            <Text size="xs" c="yellow">
              {count(backlog, 'record')} to send
            </Text>
          )}
        </>
      ),
    },
    {
      header: 'Configuration',
      cell: device => <Standing device={device} latest={configVersion ?? 0} />,
    },
  ];

  return (
    <Page
      title="Devices"
      description={`Each phone takes the latest configuration${configVersion ? `, version ${configVersion},` : ''} when it next syncs.`}
      actions={<AddButton onClick={linking.open}>Link a phone</AddButton>}>
      <Panel
        flush
        actions={
          <>
            <SearchInput label="Search phones" />
            <Segments
              label="Status"
              param="status"
              options={{
                all: 'All',
                current: counted('Up to date', counts?.current),
                behind: counted('Behind', counts?.behind),
                revoked: counted('Revoked', counts?.revoked),
              }}
            />
          </>
        }>
        <PagedTable
          label="Phones"
          reading={devices}
          columns={columns}
          rowKey={device => device.id}
          actions={device => <RevokeButton device={device} />}
          isFiltered={status !== undefined}
          empty={
            <EmptyState
              icon={IconDeviceMobile}
              title="No phones yet"
              hint="A phone shows here once someone has signed in on it."
            />
          }
        />
      </Panel>
      {isLinking && (
        <Dialog title="Link a phone" size="lg" onClose={linking.close}>
          <Text size="sm" mb="md">
            Open Farestub on the phone and enter these two, then a staff ID and
            its password.
          </Text>
          <LinkDetails />
        </Dialog>
      )}
    </Page>
  );
};
