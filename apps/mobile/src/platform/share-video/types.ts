export interface VideoSharing {
  /** What the button should say. */
  label: string;
  /** `uri` is a file on this device or a signed link. */
  share(uri: string, fileName: string): Promise<void>;
}
