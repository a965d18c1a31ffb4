import {useDeferredValue} from 'react';
import type {ReactNode} from 'react';

/** Draws its children after what stands above them has been painted. */
export const BelowFold = ({children}: {children: ReactNode}): ReactNode =>
  useDeferredValue(children, null);
