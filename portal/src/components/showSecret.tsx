import {Alert, Button, Stack} from '@mantine/core';
import {modals} from '@mantine/modals';
import {CopyField} from './CopyField';

interface Secret {
  title: string;
  label: string;
  value: string;
  /** Where it goes. */
  hint: string;
}

/** Shows what the server will never show again. A stray click or key can't dismiss it. */
export const showSecret = ({title, label, value, hint}: Secret): void => {
  modals.open({
    title,
    size: 'lg',
    withCloseButton: false,
    closeOnClickOutside: false,
    closeOnEscape: false,
    children: (
      <Stack>
        <Alert color="yellow">Copy it now. It is shown only this once.</Alert>
        <CopyField label={label} value={value} description={hint} />
        <Button onClick={() => modals.closeAll()}>I have copied it</Button>
      </Stack>
    ),
  });
};
