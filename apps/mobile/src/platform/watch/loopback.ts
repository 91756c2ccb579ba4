import type { WatchPort, WatchStatus } from './types';

/** A link within one page, which treats reach as WatchConnectivity does. */
class Loopback implements WatchPort {
  private readonly statusListeners = new Set<(status: WatchStatus) => void>();
  private readonly messageListeners = new Set<(text: string) => void>();
  private status: WatchStatus = 'unsupported';
  private watch: ((text: string) => void) | null = null;
  private lastSent: string | null = null;

  onStatus(listener: (status: WatchStatus) => void): () => void {
    this.statusListeners.add(listener);
    listener(this.status);
    return () => this.statusListeners.delete(listener);
  }

  onMessage(listener: (text: string) => void): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  send(text: string): void {
    this.lastSent = text;
    if (this.status === 'in-reach') this.watch?.(text);
  }

  /** The stand-in is always awake. */
  async wake(): Promise<void> {}

  /** The rest is the watch's end. */
  pair(watch: (text: string) => void, inReach: boolean): void {
    this.watch = watch;
    this.setStatus(inReach ? 'in-reach' : 'out-of-reach');
    if (this.lastSent !== null) this.send(this.lastSent);
  }

  unpair(): void {
    this.watch = null;
    this.lastSent = null;
    this.setStatus('unsupported');
  }

  sendToPhone(text: string): void {
    if (this.status === 'in-reach') this.messageListeners.forEach((listener) => listener(text));
  }

  private setStatus(status: WatchStatus): void {
    this.status = status;
    this.statusListeners.forEach((listener) => listener(status));
  }
}

export const loopback = new Loopback();
