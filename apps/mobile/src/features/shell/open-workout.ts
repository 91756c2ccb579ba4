import { create } from 'zustand';

/** Whether a workout is under way. The logger sets it, so that the tabs need no database. */
export const useWorkoutOpen = create<boolean>(() => false);

export function setWorkoutOpen(open: boolean): void {
  useWorkoutOpen.setState(open, true);
}
