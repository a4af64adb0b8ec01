import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  start: 'impactHeavy',
  pause: 'impactMedium',
  finish: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  playHaptic: event => trigger(FEEDBACK_TYPES[event]),
};
