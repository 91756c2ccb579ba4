import type { CommandHandlers } from './shortcuts';

/** A phone has no key events: every command there has a button. */
export function useCommands(_handlers: CommandHandlers, _enabled = true): void {}
