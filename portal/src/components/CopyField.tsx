import {TextInput} from '@mantine/core';
import {useClipboard} from '@mantine/hooks';
import {IconCheck, IconCopy} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  value: string;
  description?: string;
}

export const CopyField = ({label, value, description}: Props): ReactNode => {
  const {copy, copied, error} = useClipboard();
  return (
    <TextInput
      readOnly
      label={label}
      description={description}
      value={value}
      error={
        error && 'The browser would not copy. Select the text and copy it.'
      }
      onFocus={event => event.currentTarget.select()}
      styles={{input: {fontFamily: 'var(--mantine-font-family-monospace)'}}}
      rightSection={
        <IconButton
          icon={copied ? IconCheck : IconCopy}
          label={copied ? 'Copied' : `Copy: ${label}`}
          color={copied ? 'green' : 'gray'}
          size={32}
          onClick={() => copy(value)}
        />
      }
    />
  );
};
