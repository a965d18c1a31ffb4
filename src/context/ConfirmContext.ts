import {createContext} from 'react';
import type {IconName} from '../Components/Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  /** `null` makes a notice with one button. */
  cancelLabel?: string | null;
  destructive?: boolean;
  icon?: IconName;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);
