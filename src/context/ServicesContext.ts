import {createContext} from 'react';
import type {Services} from '../service/services';

export const ServicesContext = createContext<Services | null>(null);
