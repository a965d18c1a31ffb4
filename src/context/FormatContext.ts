import {createContext} from 'react';
import type {Format} from '../lib/format';

export const FormatContext = createContext<Format | null>(null);
