import {
  listBookingKeys,
  removeBookingKey,
  rotateBookingKey,
} from '@farestub/core/api/bookings';
import type {BookingKey} from '@farestub/core/api/bookings';
import {Badge, Button, Code} from '@mantine/core';
import {IconRefresh, IconTrash} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead, useWrite} from '../../api';
import {
  DataTable,
  IconButton,
  Loaded,
  Page,
  Panel,
  confirm,
} from '../../components';
import {useFormat} from '../../hooks';

const STATUSES: Record<BookingKey['status'], ReactNode> = {
  next: <Badge color="brand">Next in line</Badge>,
  signing: <Badge color="green">Signing</Badge>,
  retired: <Badge color="gray">Retired</Badge>,
};

export const SigningKeys = (): ReactNode => {
  const {count, dateTime, number} = useFormat();
  const reading = useRead(listBookingKeys, {});
  const rotate = useWrite(rotateBookingKey);
  const remove = useWrite(removeBookingKey);

  const askToRotate = (): void =>
    confirm({
      title: 'Rotate the signing key?',
      body: 'New bookings are signed with the next key, which phones already hold. Bookings made so far stay good.',
      confirmLabel: 'Rotate',
      action: () => rotate({}),
      done: 'Key rotated',
    });
  const askToRemove = ({id, openBookings}: BookingKey): void =>
    confirm({
      title: `Remove key ${id}?`,
      body:
        openBookings > 0
          ? `It signed ${count(openBookings, 'booking')} still to travel, which only a bus that is online can then accept.`
          : 'None of the bookings that it signed is still to travel.',
      confirmLabel: 'Remove',
      danger: true,
      action: () => remove({params: {id}}),
      done: 'Key removed',
    });

  return (
    <Page
      title="Signing keys"
      description="Each booking's QR is signed, so that a phone can check it offline. If a key may have leaked, rotate it, then remove it."
      back={{to: '/bookings', label: 'All bookings'}}
      actions={
        <Button
          leftSection={<IconRefresh size={18} aria-hidden />}
          onClick={askToRotate}>
          Rotate key
        </Button>
      }>
      <Panel flush>
        <Loaded reading={reading}>
          {({keys}) => (
            <DataTable
              label="Signing keys"
              rows={keys}
              rowKey={key => key.id}
              columns={[
                {header: 'Key', cell: key => <Code>{key.id}</Code>},
                {header: 'Status', cell: key => STATUSES[key.status]},
                {header: 'Created', cell: key => dateTime(key.createdAt)},
                {
                  header: 'Bookings still to travel',
                  numeric: true,
                  cell: key => number(key.openBookings),
                },
              ]}
              actions={key =>
                key.status === 'retired' && (
                  <IconButton
                    icon={IconTrash}
                    label={`Remove key ${key.id}`}
                    onClick={() => askToRemove(key)}
                  />
                )
              }
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
};
