import {Alert, Button, Group, Paper, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {confirm} from '../../../components';
import classes from './EditorForm.module.css';
import {LeaveGuard} from './LeaveGuard';
import type {Editor} from './useEditor';

interface Props {
  editor: Omit<Editor<unknown>, 'form'>;
  children: ReactNode;
}

/** An editor's fields, over a bar that stays in view while there is something to save. */
export const EditorForm = ({editor, children}: Props): ReactNode => {
  const {isDirty, isSaving, conflict, problem, submit, discard} = editor;
  const askToDiscard = (): void =>
    confirm({
      title: 'Discard your changes?',
      body: 'The page goes back to what was last saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard changes',
      danger: true,
      action: discard,
    });

  return (
    // React passes on the submit of a form in a dialog too.
    <form
      onSubmit={event => event.target === event.currentTarget && submit(event)}>
      <Stack gap="lg">
        {children}
        <Paper
          withBorder
          radius="lg"
          className={classes.bar}
          mod={{dirty: isDirty}}>
          {conflict && (
            <Alert color="yellow" title="Not saved yet">
              {conflict}
            </Alert>
          )}
          {problem && (
            <Alert color="red" title="Not saved">
              {problem}
            </Alert>
          )}
          <Group gap="xs">
            <Text
              role="status"
              size="sm"
              fw={600}
              flex={1}
              pl="xs"
              c={isDirty ? undefined : 'dimmed'}>
              {isDirty ? 'Unsaved changes' : 'No changes to save'}
            </Text>
            {isDirty && (
              <Button variant="default" onClick={askToDiscard}>
                Discard
              </Button>
            )}
            <Button type="submit" px="xl" loading={isSaving}>
              Save
            </Button>
          </Group>
        </Paper>
      </Stack>
      <LeaveGuard when={isDirty} />
    </form>
  );
};
