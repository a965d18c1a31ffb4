import {Button, Center, Loader} from '@mantine/core';
import {IconMapQuestion, IconRefreshAlert} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';

export const Starting = (): ReactNode => (
  <Center h="100dvh" role="status" aria-label="Loading">
    <Loader />
  </Center>
);

export const NotFound = (): ReactNode => (
  <Page title="Page not found">
    <EmptyState
      icon={IconMapQuestion}
      title="There is no page at this address"
      action={
        <Button component={Link} to="/">
          Go to the first page
        </Button>
      }
    />
  </Page>
);

export const Crashed = (): ReactNode => (
  <EmptyState
    icon={IconRefreshAlert}
    tone="red"
    title="This page could not be shown"
    hint="The connection may have dropped, or the portal may have been updated."
    action={<Button onClick={() => window.location.reload()}>Reload</Button>}
  />
);
