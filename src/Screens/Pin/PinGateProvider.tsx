// SKELETON: its owner replaces this file.
import type {ReactNode} from 'react';
import {PinGateContext} from '../../context/PinGateContext';

const refuse = async (): Promise<boolean> => false;

export const PinGateProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => <PinGateContext value={refuse}>{children}</PinGateContext>;
