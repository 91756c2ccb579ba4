import type { Ref } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'missing';

/** The camera's own file, still in a place that the system may clear. */
export interface Footage {
  uri: string;
  contentType: string;
}

export interface Camcorder {
  /** Resolves when recording ends for any reason, an interruption included. */
  record(maxSeconds: number): Promise<Footage>;
  stop(): void;
}

export interface ViewfinderProps {
  ref: Ref<Camcorder>;
  withSound: boolean;
  onReady: () => void;
  onError: (message: string) => void;
}

export interface CameraPermissions {
  source: 'phone' | 'browser';
  /** Prompts unless the answer is already known. */
  requestCamera(): Promise<CameraAccess>;
  /** Never prompts. */
  isCameraAllowed(): Promise<boolean>;
  requestMicrophone(): Promise<boolean>;
  /** Null in a browser, whose settings no page may open. */
  openSettings: (() => Promise<void>) | null;
}
