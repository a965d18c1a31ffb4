import {Button} from '@mantine/core';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import classes from './Skippable.module.css';

interface Props {
  label: string;
  children: ReactNode;
}

/** Adds a button, visible only while focused, that moves focus past the tab stops in `children`. */
export const Skippable = ({label, children}: Props): ReactNode => {
  const endRef = useRef<HTMLDivElement>(null);
  return (
    <div className={classes.root}>
      <Button
        className={classes.skipButton}
        onClick={() => endRef.current?.focus()}>
        {label}
      </Button>
      {children}
      <div ref={endRef} tabIndex={-1} />
    </div>
  );
};
