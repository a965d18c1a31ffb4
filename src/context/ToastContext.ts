import {createContext} from 'react';

export type ToastKind = 'success' | 'error' | 'info';
export type Toast = (message: string, kind?: ToastKind) => void;

export const ToastContext = createContext<Toast | null>(null);
