import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { Haptic, Haptics } from '../services/device';

const FEEDBACK: Record<Haptic, keyof typeof HapticFeedbackTypes> = {
  light: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics: Haptics = { play: haptic => trigger(FEEDBACK[haptic]) };
