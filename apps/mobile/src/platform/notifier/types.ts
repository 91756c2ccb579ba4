/** Android lets people silence each topic by itself. */
export const NOTICE_TOPICS = {
  decisions: 'Judges’ decisions',
  lapses: 'Records about to lapse',
  rest: 'End of rest',
} as const;

export type NoticeTopic = keyof typeof NOTICE_TOPICS;

export interface Notice {
  /** Scheduling an id again replaces the earlier notice. */
  id: string;
  topic: NoticeTopic;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface NoticeMessage {
  notice: Notice;
  /** True when it was tapped; false when it came due with the app in front, where the system shows nothing. */
  opened: boolean;
}

export interface Notifier {
  /** Asks for permission the first time. Resolves to whether notices can be shown. */
  register(): Promise<boolean>;
  /** Returns the way to stop listening. */
  onMessage(listener: (message: NoticeMessage) => void): () => void;
  /** Shows the notice at `at`, or at once when that is absent or past. */
  schedule(notice: Notice, at?: Date): Promise<void>;
  cancel(id: string): Promise<void>;
}
