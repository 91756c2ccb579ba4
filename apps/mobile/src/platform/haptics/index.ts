import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { Haptics } from './types';

// A cue that the device cannot play is no fault of the action it accompanies.
const cue = (play: () => Promise<void>) => (): void => void play().catch(() => undefined);

export const haptics: Haptics = {
  select: cue(selectionAsync),
  tap: cue(() => impactAsync(ImpactFeedbackStyle.Light)),
  success: cue(() => notificationAsync(NotificationFeedbackType.Success)),
  finish: cue(() => impactAsync(ImpactFeedbackStyle.Heavy)),
  warn: cue(() => notificationAsync(NotificationFeedbackType.Warning)),
  refuse: cue(() => notificationAsync(NotificationFeedbackType.Error)),
};
