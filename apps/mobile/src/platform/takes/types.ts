import type { Footage } from '../camera/types';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  /** The first byte to send. */
  offset: number;
  signal: AbortSignal;
  /** Called with the bytes sent by this transfer so far. */
  onProgress: (bytes: number) => void;
}

/** Videos kept where neither a restart nor a cleared cache removes them. */
export interface TakeFiles {
  /** Moves the camera's file in under `name`, unchanged, and resolves to its size in bytes. */
  keep(name: string, footage: Footage): Promise<number>;
  /** Throws away footage that was never kept. */
  drop(footage: Footage): void;
  /** An address that a player, the photo library or the share sheet can read. */
  locate(name: string): Promise<string>;
  /**
   * PATCHes bytes from the offset on, perhaps not to the end, without holding the video in memory.
   * Resolves to the HTTP status, whatever it is, and rejects when no answer came.
   */
  send(name: string, transfer: Transfer): Promise<number>;
  remove(name: string): Promise<void>;
}
