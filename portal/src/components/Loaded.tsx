import {Alert, Button, Skeleton, Stack} from '@mantine/core';
import {IconCloudOff} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import type {Failure, Reading} from '../api';
import {EmptyState} from './EmptyState';

interface FailureProps {
  failure: Failure;
  onRetry: () => void;
}

export const LoadFailure = ({failure, onRetry}: FailureProps): ReactNode => (
  <div role="alert">
    <EmptyState
      icon={IconCloudOff}
      tone="red"
      title="This could not be loaded"
      hint={failure.message}
      action={
        <Button variant="default" onClick={onRetry}>
          Try again
        </Button>
      }
    />
  </div>
);

interface Props<Data> {
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}

/** A reading's loading and error states. An answer already shown stays through a failed refresh. */
export const Loaded = <Data,>({reading, children}: Props<Data>): ReactNode => {
  const {data, failure, isOutdated, refetch} = reading;
  if (data !== undefined) {
    return (
      <Stack gap="lg" aria-busy={isOutdated}>
        {failure && (
          <Alert color="yellow" title="This may be out of date">
            {failure.message}
          </Alert>
        )}
        {children(data)}
      </Stack>
    );
  }
  if (failure) {
    return <LoadFailure failure={failure} onRetry={refetch} />;
  }
  return (
    <Stack role="status" aria-label="Loading" aria-busy gap="sm" p="lg">
      {['40%', '100%', '100%', '70%'].map((width, row) => (
        <Skeleton key={row} height={32} width={width} radius="sm" />
      ))}
    </Stack>
  );
};
