import {trigger} from 'react-native-haptic-feedback';
import type {HapticsPort} from '../service/ports';

const EFFECTS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const createHaptics = (): HapticsPort => ({
  play: kind => trigger(EFFECTS[kind]),
});
