import {adminPasswordField} from '@farestub/core/api/account';
import {TextInput} from '@mantine/core';
import type {TextInputProps} from '@mantine/core';
import {IconEye, IconEyeOff} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import type {z} from 'zod';
import {IconButton} from '../components/IconButton';

// Mantine's PasswordInput does not tie its error to the field for screen readers.
export const PasswordField = (props: TextInputProps): ReactNode => {
  const [isShown, setShown] = useState(false);
  return (
    <TextInput
      label="Password"
      type={isShown ? 'text' : 'password'}
      autoComplete="current-password"
      autoCapitalize="none"
      spellCheck={false}
      rightSection={
        <IconButton
          icon={isShown ? IconEyeOff : IconEye}
          label={isShown ? 'Hide what is typed' : 'Show what is typed'}
          size={32}
          onClick={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
};

export const NewPasswordField = ({
  rule = adminPasswordField,
  ...rest
}: TextInputProps & {rule?: z.ZodString}): ReactNode => (
  <PasswordField
    label="New password"
    autoComplete="new-password"
    description={rest.error ? null : `At least ${rule.minLength} characters.`}
    {...rest}
  />
);
