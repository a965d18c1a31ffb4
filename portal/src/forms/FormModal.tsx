import {Alert, Button, Group, Stack, Text} from '@mantine/core';
import type {ModalProps} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {useState} from 'react';
import type {ReactNode} from 'react';
import type {z} from 'zod';
import {Dialog} from '../components/Dialog';
import {notifyDone} from '../components/notify';
import {useSchemaForm} from './useSchemaForm';
import type {FormValues, SchemaFormOptions} from './useSchemaForm';

interface Props<Values, Schema extends z.ZodType> extends SchemaFormOptions<
  Values,
  Schema
> {
  title: string;
  submitLabel: string;
  /** Shown once the form is saved. */
  done?: string;
  size?: ModalProps['size'];
  onClose: () => void;
  children: (form: UseFormReturnType<Values>) => ReactNode;
}

/** Open while mounted. It closes once saved, and asks before it drops what was typed. */
export const FormModal = <Values extends FormValues, Schema extends z.ZodType>({
  title,
  submitLabel,
  done,
  size,
  onClose,
  onSubmit,
  children,
  ...options
}: Props<Values, Schema>): ReactNode => {
  const [isAsking, setAsking] = useState(false);
  const {form, submit, problem} = useSchemaForm({
    ...options,
    onSubmit: async parsed => {
      await onSubmit(parsed);
      onClose();
      if (done) {
        notifyDone(done);
      }
    },
  });
  const leave = (): void => (form.isDirty() ? setAsking(true) : onClose());

  return (
    <Dialog title={title} size={size} onClose={leave}>
      <form onSubmit={submit} noValidate>
        <Stack>
          {children(form)}
          {problem && <Alert color="red">{problem}</Alert>}
          {isAsking ? (
            <Group key="asking" justify="flex-end" gap="xs" mt="xs">
              <Text role="alert" size="sm" fw={600} flex={1}>
                Discard what you typed?
              </Text>
              <Button
                variant="default"
                autoFocus
                onClick={() => setAsking(false)}>
                Keep editing
              </Button>
              <Button color="red" onClick={onClose}>
                Discard
              </Button>
            </Group>
          ) : (
            <Group justify="flex-end" gap="xs" mt="xs">
              <Button variant="default" onClick={leave}>
                Cancel
              </Button>
              <Button type="submit" loading={form.submitting}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Dialog>
  );
};
