import {Alert, Button, Center, Paper, Stack, Text, Title} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import type {ReactNode} from 'react';
import type {z} from 'zod';
import {useSchemaForm} from '../forms/useSchemaForm';
import type {FormValues, SchemaFormOptions} from '../forms/useSchemaForm';
import {Brand} from '../shell/Brand';

interface CardProps {
  title: string;
  description?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every page that is seen without a session. */
export const AuthCard = ({
  title,
  description,
  footer,
  children,
}: CardProps): ReactNode => (
  <Center component="main" mih="100dvh" p="md" bg="var(--fs-rail)">
    <title>{`${title} · Farestub`}</title>
    <Stack w="100%" maw="26rem" align="center" gap="lg" pb="8vh">
      <Brand />
      <Paper withBorder radius={24} p="xl" w="100%">
        <Stack gap="lg">
          <div>
            <Title order={1} fz={24}>
              {title}
            </Title>
            <Text c="dimmed" size="sm" mt={6}>
              {description}
            </Text>
          </div>
          {children}
        </Stack>
      </Paper>
      {footer}
    </Stack>
  </Center>
);

interface FormProps<Values, Schema extends z.ZodType> extends SchemaFormOptions<
  Values,
  Schema
> {
  submitLabel: string;
  children: (form: UseFormReturnType<Values>) => ReactNode;
}

export const AuthForm = <Values extends FormValues, Schema extends z.ZodType>({
  submitLabel,
  children,
  ...options
}: FormProps<Values, Schema>): ReactNode => {
  const {form, submit, problem} = useSchemaForm(options);
  return (
    <form onSubmit={submit} noValidate>
      <Stack>
        {children(form)}
        {problem && <Alert color="red">{problem}</Alert>}
        <Button type="submit" size="md" h={48} mt={4} loading={form.submitting}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
};
