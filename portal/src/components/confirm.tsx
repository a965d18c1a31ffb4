import {Alert, Button, Group, Stack, Text} from '@mantine/core';
import {randomId} from '@mantine/hooks';
import {modals} from '@mantine/modals';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {failureOf} from '../api';
import {notifyDone} from './notify';

interface Question {
  title: string;
  /** What will follow from it. */
  body: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  action: () => unknown;
  /** Shown once the action has succeeded. */
  done?: string;
}

const Answers = ({
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  action,
  done,
  close,
}: Question & {close: () => void}): ReactNode => {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const run = async (): Promise<void> => {
    setBusy(true);
    try {
      await action();
      close();
      if (done) {
        notifyDone(done);
      }
    } catch (thrown) {
      setProblem(failureOf(thrown).message);
      setBusy(false);
    }
  };
  return (
    <Stack>
      <Text component="div" size="sm">
        {body}
      </Text>
      {problem && <Alert color="red">{problem}</Alert>}
      <Group grow gap="sm">
        <Button variant="default" onClick={close} data-autofocus>
          {cancelLabel}
        </Button>
        <Button color={danger ? 'red' : 'brand'} loading={busy} onClick={run}>
          {confirmLabel}
        </Button>
      </Group>
    </Stack>
  );
};

/** Asks, then runs the action. A failure shows in the dialog, which stays open. */
export const confirm = (question: Question): void => {
  const modalId = randomId();
  modals.open({
    modalId,
    title: question.title,
    children: (
      <Answers
        key={modalId}
        {...question}
        close={() => modals.close(modalId)}
      />
    ),
  });
};
