import {settleFlag} from '@farestub/core/api/flags';
import type {Flag} from '@farestub/core/api/flags';
import {Box, Button, Group, Paper, Stack, Text, Textarea} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useMatch} from 'react-router';
import {useWrite} from '../../api';
import {IconDisc, TextLink} from '../../components';
import {FormModal} from '../../forms';
import {useFormat} from '../../hooks';
import {deviceLink} from '../labels';
import {FLAG_WORDS} from './flagKinds';

const SettleForm = ({
  flag,
  onClose,
}: {
  flag: Flag;
  onClose: () => void;
}): ReactNode => {
  const settle = useWrite(settleFlag);
  const {title, advice} = FLAG_WORDS[flag.kind];
  return (
    <FormModal
      title={title}
      submitLabel="Settle"
      done="Settled"
      schema={settleFlag.body}
      initialValues={{note: ''}}
      onSubmit={body => settle({params: {id: flag.id}, body})}
      onClose={onClose}>
      {form => (
        <>
          <Paper bg="var(--fs-quiet)" p="sm" fz="sm">
            {flag.message}
          </Paper>
          <Text size="sm">{advice}</Text>
          <Textarea
            label="What was done"
            rows={3}
            data-autofocus
            {...form.getInputProps('note')}
          />
        </>
      )}
    </FormModal>
  );
};

const FlagRow = ({
  flag,
  onSettle,
}: {
  flag: Flag;
  onSettle: () => void;
}): ReactNode => {
  const {dateTime, money} = useFormat();
  const {title, icon, tone} = FLAG_WORDS[flag.kind];
  const {settled, tripId, deviceId} = flag;
  const isOnItsTrip = useMatch(`/trips/${tripId}`) !== null;
  return (
    <Group
      component="li"
      align="flex-start"
      wrap="nowrap"
      px="lg"
      py="md"
      style={{borderTop: '1px solid var(--fs-border)'}}>
      <IconDisc icon={icon} tone={settled ? 'gray' : tone} size={40} />
      <Stack gap={4} flex={1} miw={0}>
        <Text fw={700}>
          {title}
          {flag.money && ` · ${money(flag.money.amount, flag.money.currency)}`}
        </Text>
        <Text size="sm" maw="50rem">
          {flag.message}
        </Text>
        <Group gap="md">
          <Text size="xs" c="dimmed">
            {dateTime(flag.raisedAt)}
          </Text>
          {tripId && !isOnItsTrip && (
            <TextLink to={`/trips/${tripId}`} size="xs" py={4}>
              Open the trip
            </TextLink>
          )}
          {deviceId && (
            <TextLink to={deviceLink(deviceId)} size="xs" py={4}>
              Show the phone
            </TextLink>
          )}
        </Group>
        {settled && (
          <Paper bg="var(--fs-quiet)" p="sm" maw="50rem">
            <Text size="xs" c="dimmed">
              Settled by {settled.by}, {dateTime(settled.at)}
            </Text>
            <Text size="sm">{settled.note}</Text>
          </Paper>
        )}
      </Stack>
      {!settled && (
        <Button
          variant="default"
          aria-label={`Settle: ${title}`}
          onClick={onSettle}>
          Settle
        </Button>
      )}
    </Group>
  );
};

export const FlagList = ({flags}: {flags: Flag[]}): ReactNode => {
  const [settling, setSettling] = useState<Flag>();
  return (
    <>
      <Box component="ul" m={0} p={0}>
        {flags.map(flag => (
          <FlagRow
            key={flag.id}
            flag={flag}
            onSettle={() => setSettling(flag)}
          />
        ))}
      </Box>
      {settling && (
        <SettleForm flag={settling} onClose={() => setSettling(undefined)} />
      )}
    </>
  );
};
