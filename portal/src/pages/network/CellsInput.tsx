import {Textarea} from '@mantine/core';
import type {TextareaProps} from '@mantine/core';
import type {ReactNode} from 'react';

/** Takes cells copied from a spreadsheet, and keeps their columns apart. */
export const CellsInput = (props: TextareaProps): ReactNode => (
  <Textarea
    label="Cells"
    rows={8}
    wrap="off"
    spellCheck={false}
    resize="vertical"
    styles={{
      input: {fontFamily: 'var(--mantine-font-family-monospace)', tabSize: 14},
    }}
    {...props}
  />
);
