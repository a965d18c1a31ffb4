import {Button, Group, Text} from '@mantine/core';
import {useWindowEvent} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {useBlocker} from 'react-router';
import {Dialog} from '../../../components';

/** Asks before a link, Back, a reload or closing the tab drops unsaved changes. */
export const LeaveGuard = ({when}: {when: boolean}): ReactNode => {
  const blocker = useBlocker(
    ({currentLocation, nextLocation}) =>
      when && currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', event => {
    if (when) {
      event.preventDefault();
    }
  });

  return (
    blocker.state === 'blocked' && (
      <Dialog title="Leave without saving?" onClose={blocker.reset}>
        <Text size="sm">Your changes on this page will be lost.</Text>
        <Group grow gap="sm" mt="md">
          <Button variant="default" onClick={blocker.reset} data-autofocus>
            Keep editing
          </Button>
          <Button color="red" onClick={blocker.proceed}>
            Leave
          </Button>
        </Group>
      </Dialog>
    )
  );
};
