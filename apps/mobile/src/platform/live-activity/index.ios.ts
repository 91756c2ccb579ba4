import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityState,
} from 'expo-live-activity';
import type { LiveActivity, WorkoutCard } from './types';

/** The library cannot list activities, so a restart finds ours by this. */
const ID_KEY = 'live-activity-id';

const LOOK = {
  backgroundColor: '#0C0C0F',
  titleColor: '#F5F5F7',
  subtitleColor: '#A1A1AC',
  progressViewTint: '#D2F34B',
  progressViewLabelColor: '#F5F5F7',
  timerType: 'digital',
} as const;

function stateOf({ title, detail, restEndsAt, progress }: WorkoutCard): LiveActivityState {
  return {
    title,
    subtitle: detail,
    progressBar: restEndsAt === null ? { progress } : { date: restEndsAt },
  };
}

/**
 * The library throws when the activity is gone, when the lifter has turned activities off, and
 * when one is started from the background. None of these is a fault, and the next change tries again.
 */
function attempt<T>(call: () => T): { value: T } | null {
  try {
    return { value: call() };
  } catch {
    return null;
  }
}

export const liveActivity: LiveActivity = {
  async show(card) {
    const state = stateOf(card);
    const id = await AsyncStorage.getItem(ID_KEY);
    if (id && attempt(() => updateActivity(id, state))) return;

    // The widget puts "scheme://" in front of the link.
    const deepLinkUrl = card.href.replace(/^\//, '');
    const started = attempt(() => startActivity(state, { ...LOOK, deepLinkUrl }))?.value;
    if (started) await AsyncStorage.setItem(ID_KEY, started);
  },

  async end() {
    const id = await AsyncStorage.getItem(ID_KEY);
    if (!id) return;
    attempt(() => stopActivity(id, { title: 'Workout finished' }));
    await AsyncStorage.removeItem(ID_KEY);
  },
};
