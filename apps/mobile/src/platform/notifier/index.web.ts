import type { Notice, NoticeMessage, Notifier } from './types';

export type { Notice, NoticeMessage, Notifier } from './types';

/** `setTimeout` fires at once when given more than this. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const listeners = new Set<(message: NoticeMessage) => void>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

function deliverWhenSeen(notice: Notice): void {
  if (document.hidden) {
    document.addEventListener('visibilitychange', () => deliverWhenSeen(notice), { once: true });
    return;
  }
  listeners.forEach((listener) => listener({ notice, opened: false }));
}

function wait(notice: Notice, dueAt: number): void {
  clearTimeout(timers.get(notice.id));
  const onWake = () => {
    if (Date.now() < dueAt) return wait(notice, dueAt);
    timers.delete(notice.id);
    deliverWhenSeen(notice);
  };
  timers.set(notice.id, setTimeout(onWake, Math.min(dueAt - Date.now(), LONGEST_TIMER_MS)));
}

/** A closed page cannot be woken without a push service, so a browser shows notices in the page. */
export const notifier: Notifier = {
  register: async () => true,

  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  schedule: async (notice, at) => wait(notice, at?.getTime() ?? Date.now()),

  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
};
