import {Modal} from '@mantine/core';
import type {ModalProps} from '@mantine/core';
import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';

/** A modal that is open while it is mounted, and then hands focus back to what opened it. */
export const Dialog = (props: Omit<ModalProps, 'opened'>): ReactNode => {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    },
    [opener],
  );
  return <Modal opened returnFocus={false} {...props} />;
};
