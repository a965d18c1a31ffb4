import {isBlocked} from '@farestub/core/import';
import {Alert, Button, Group, Progress, Stack, Text} from '@mantine/core';
import {IconCheck} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';
import {Dialog, EmptyState, Page, Panel} from '../../../components';
import {useFormat} from '../../../hooks';
import {isSetUp, useAccount} from '../../../session/account';
import {ChooseSource} from './ChooseSource';
import {Layouts} from './Layouts';
import {PreviewParts} from './PreviewParts';
import {useImport} from './useImport';
import type {AppliedCounts, Import} from './useImport';

const Reading = ({reading, cancel}: Import): ReactNode =>
  reading && (
    <Dialog
      title={`Reading ${reading.name}`}
      withCloseButton={false}
      closeOnClickOutside={false}
      onClose={cancel}>
      <Progress aria-label="Progress" value={reading.percent} size="lg" />
      <Group justify="space-between" mt="md">
        <Text size="sm" c="dimmed">
          {reading.percent}% · Nothing is changed yet.
        </Text>
        <Button variant="default" onClick={cancel}>
          Cancel
        </Button>
      </Group>
    </Dialog>
  );

const Actions = ({
  previewed,
  isApplying,
  apply,
  startOver,
}: Import): ReactNode => {
  const {count} = useFormat();
  if (!previewed) {
    return null;
  }
  const {preview} = previewed;
  const total = preview.changes.filter(
    ({action}) => action !== 'unchanged',
  ).length;
  return (
    <>
      <Button
        variant="default"
        autoFocus
        disabled={isApplying}
        onClick={startOver}>
        Back
      </Button>
      {!isBlocked(preview) && (
        <Button
          disabled={total === 0}
          loading={isApplying}
          onClick={() => apply(previewed)}>
          {total > 0 ? `Import ${count(total, 'route')}` : 'Already up to date'}
        </Button>
      )}
    </>
  );
};

const Done = ({
  counts,
  onAgain,
}: {
  counts: AppliedCounts;
  onAgain: () => void;
}): ReactNode => {
  const {count, number} = useFormat();
  const next = isSetUp(useAccount())
    ? {to: '/routes', children: 'See the routes'}
    : {to: '/start', children: 'Continue setting up'};
  return (
    <Panel>
      <div role="status">
        <EmptyState
          icon={IconCheck}
          tone="green"
          title={`${count(counts.added, 'route')} added, ${number(counts.changed)} changed`}
          hint="Phones take them at their next sync. An open trip keeps the fares that it started with."
          action={
            <Group gap="xs">
              <Button variant="default" onClick={onAgain}>
                Import more
              </Button>
              <Button component={Link} {...next} />
            </Group>
          }
        />
      </div>
      {counts.unpriced > 0 && (
        <Alert
          color="yellow"
          title={`${count(counts.unpriced, 'route has', 'routes have')} no fares yet`}>
          A route sells no ticket until it has fares. Open it under Routes, or
          import the same file again and choose Set fares to price them all at
          once.
        </Alert>
      )}
    </Panel>
  );
};

export const ImportPage = (): ReactNode => {
  const job = useImport();
  const {previewed, counts, problem} = job;
  return (
    <Page
      title={previewed ? 'Check the import' : 'Import routes'}
      description={
        previewed ? (
          <>
            From <b>{previewed.request.source.name}</b>. It applies whole or not
            at all, and deletes no route.
          </>
        ) : (
          'You see a preview before anything changes. Importing again updates routes and does not repeat them.'
        )
      }
      actions={previewed && <Actions {...job} />}>
      {problem && <Alert color="red">{problem}</Alert>}
      {previewed && <PreviewParts previewed={previewed} onChange={job.read} />}
      {counts ? (
        <Done counts={counts} onAgain={job.startOver} />
      ) : (
        // Hidden and not removed, so that Back finds the pasted cells still there.
        <Stack gap="lg" display={previewed && 'none'}>
          <ChooseSource onChoose={source => job.read({source})} />
          <Layouts />
        </Stack>
      )}
      <Reading {...job} />
    </Page>
  );
};
