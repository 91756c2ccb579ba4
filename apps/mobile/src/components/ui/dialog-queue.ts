import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete workout", never "OK". */
  confirmLabel: string;
  /** `null` leaves only the confirming button, for something that must just be read. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface Asked extends Question {
  id: number;
  answer: (confirmed: boolean) => void;
}

export const useDialogQueue = create<readonly Asked[]>(() => []);

let lastId = 0;

/** Asks in a themed dialog, after any that are already waiting. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (confirmed: boolean): void => {
      useDialogQueue.setState((queue) => queue.filter((asked) => asked.id !== id), true);
      resolve(confirmed);
    };
    useDialogQueue.setState((queue) => [...queue, { ...question, id, answer }], true);
  });
}
