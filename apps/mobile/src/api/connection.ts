import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/**
 * Online means that our server answers in time. The device's own opinion is only a reason to ask
 * again: gym Wi-Fi can lead nowhere, and a laptop with no network still reaches local mode.
 */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function setOnline(online: boolean): void {
  onlineManager.setOnline(online);
}

export function onConnectionChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function onReconnect(listener: () => void): () => void {
  return onConnectionChange((online) => online && listener());
}

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}

// Replaces TanStack Query's own listener, which takes the browser's word.
onlineManager.setEventListener(() => undefined);
