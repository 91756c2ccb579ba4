import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useEffectEvent } from 'react';
import { commandFor, type CommandHandlers } from './shortcuts';

/**
 * Enter and Space belong to a control that was reached with Tab, but not to one that merely kept
 * the focus after a click.
 */
let tabbing = false;

function stopTabbing(): void {
  tabbing = false;
}

function belongsToFocus(event: KeyboardEvent): boolean {
  const { target, key } = event;
  if (!(target instanceof HTMLElement)) return false;
  if (target.closest('input, textarea, [aria-modal="true"]')) return true;
  return tabbing && target !== document.body && (key === 'Enter' || key === ' ');
}

/** Runs `handlers` from the keyboard while this screen is in front and nothing is being typed. */
export function useCommands(handlers: CommandHandlers, enabled = true): void {
  const listening = useIsFocused() && enabled;

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Tab') tabbing = true;
    if (event.defaultPrevented || belongsToFocus(event)) return;
    const pressed = commandFor(event);
    const handler = pressed && handlers[pressed.command];
    if (!handler) return;
    event.preventDefault();
    event.stopPropagation();
    stopTabbing();
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    handler(pressed.key);
  });

  // Before the paint, so that a key pressed the moment its control shows is not lost.
  useLayoutEffect(() => {
    if (!listening) return;
    const listeners = new AbortController();
    const options = { capture: true, signal: listeners.signal };
    window.addEventListener('keydown', (event) => onKeyDown(event), options);
    window.addEventListener('pointerdown', stopTabbing, options);
    return () => listeners.abort();
  }, [listening]);
}
