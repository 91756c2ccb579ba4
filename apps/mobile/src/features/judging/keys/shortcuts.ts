interface Shortcut {
  /** Values of `KeyboardEvent.key`, letters in lower case. */
  keys: readonly string[];
  /** How the help overlay and the buttons print the keys. */
  cap: string;
  does: string;
  /** Whether holding the key down repeats it. A verdict never does. */
  repeats?: true;
}

const VERDICT = {
  approve: { keys: ['a'], cap: 'A', does: 'Choose approve' },
  reason: { keys: [...'1234567'], cap: '1–7', does: 'Choose a reason to reject' },
  void: { keys: ['v'], cap: 'V', does: 'Choose void: the file will not play' },
  confirm: { keys: ['Enter'], cap: 'Enter', does: 'Give the verdict and open the next' },
  note: { keys: ['n'], cap: 'N', does: 'Type a note; Enter or Esc leaves it' },
  markFrame: { keys: ['f'], cap: 'F', does: 'Attach this frame to a rejection' },
  undo: { keys: ['u'], cap: 'U', does: 'Undo the last verdict' },
  resend: { keys: ['r'], cap: 'R', does: 'Send failed verdicts again' },
  dismiss: { keys: ['Delete'], cap: 'Delete', does: 'Drop a failed verdict' },
} satisfies Record<string, Shortcut>;

const PLAYBACK = {
  play: { keys: [' '], cap: 'Space', does: 'Play or pause' },
  step: { keys: ['ArrowLeft', 'ArrowRight'], cap: '← →', does: 'Step one frame', repeats: true },
  jump: { keys: ['j', 'l'], cap: 'J L', does: 'Jump one second', repeats: true },
  edge: { keys: ['Home', 'End'], cap: 'Home End', does: 'First or last frame' },
  speed: { keys: [',', '.'], cap: ', .', does: 'Slower or faster' },
  loop: { keys: ['o'], cap: 'O', does: 'Loop: mark the start, the end, then clear' },
} satisfies Record<string, Shortcut>;

const PICTURE = {
  zoom: { keys: ['-', '+', '='], cap: '− +', does: 'Zoom out or in', repeats: true },
  pan: {
    keys: ['Shift+ArrowLeft', 'Shift+ArrowRight', 'Shift+ArrowUp', 'Shift+ArrowDown'],
    cap: 'Shift ←↑↓→',
    does: 'Pan while zoomed',
    repeats: true,
  },
  fit: { keys: ['0'], cap: '0', does: 'Fit the picture' },
  level: { keys: ['d'], cap: 'D', does: 'Show or hide the depth line' },
  moveLevel: { keys: ['ArrowUp', 'ArrowDown'], cap: '↑ ↓', does: 'Move the line', repeats: true },
  evidence: {
    keys: ['PageUp', 'PageDown'],
    cap: 'PgUp PgDn',
    does: 'Scroll the evidence',
    repeats: true,
  },
  weighIn: { keys: ['w'], cap: 'W', does: 'Compare with the weigh-in video' },
} satisfies Record<string, Shortcut>;

const QUEUE = {
  skip: { keys: ['s'], cap: 'S', does: 'Skip to the next item' },
  release: { keys: ['q'], cap: 'Q', does: 'Release and return to the queue' },
  filterKind: { keys: ['k'], cap: 'K', does: 'Filter by the next kind' },
  filterOverdue: { keys: ['x'], cap: 'X', does: 'Overdue only, or all' },
  history: { keys: ['h'], cap: 'H', does: 'Your history' },
  help: { keys: ['?'], cap: '?', does: 'Show these keys' },
  cancel: { keys: ['Escape'], cap: 'Esc', does: 'Clear the choice' },
} satisfies Record<string, Shortcut>;

const SHORTCUTS = { ...VERDICT, ...PLAYBACK, ...PICTURE, ...QUEUE };

export type Command = keyof typeof SHORTCUTS;

/** Each handler is told which of its command's keys was pressed. */
export type CommandHandlers = Partial<Record<Command, (key: string) => void>>;

export const SHORTCUT_GROUPS: readonly { title: string; shortcuts: Shortcut[] }[] = [
  { title: 'Verdict', shortcuts: Object.values(VERDICT) },
  { title: 'Playback', shortcuts: Object.values(PLAYBACK) },
  { title: 'Picture and evidence', shortcuts: Object.values(PICTURE) },
  { title: 'Queue', shortcuts: Object.values(QUEUE) },
];

export function capOf(command: Command): string {
  return SHORTCUTS[command].cap;
}

type KeyPress = Pick<
  KeyboardEvent,
  'key' | 'repeat' | 'shiftKey' | 'ctrlKey' | 'metaKey' | 'altKey'
>;

/** The command that a key press asks for. The browser's own combinations ask for none. */
export function commandFor(press: KeyPress): { command: Command; key: string } | null {
  if (press.ctrlKey || press.metaKey || press.altKey) return null;
  const shifted = press.shiftKey && press.key.startsWith('Arrow') ? 'Shift+' : '';
  const key = press.key.length === 1 ? press.key.toLowerCase() : shifted + press.key;
  const command = (Object.keys(SHORTCUTS) as Command[]).find((name) => {
    const shortcut: Shortcut = SHORTCUTS[name];
    return shortcut.keys.includes(key) && (shortcut.repeats ?? !press.repeat);
  });
  return command ? { command, key } : null;
}
