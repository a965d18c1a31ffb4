import type {ReactNode} from 'react';
import {ModeSetUp} from './ModeSetUp';
import {Welcome} from './Welcome';

export const FirstRun = (): ReactNode => <ModeSetUp Chooser={Welcome} />;
