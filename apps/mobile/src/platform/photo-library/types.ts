export interface PhotoLibrary {
  /** Asks only to add videos, never to read the library. */
  requestAccess(): Promise<boolean>;
  /** Copies the file in, untouched. Resolves to false when access was not given. */
  save(uri: string): Promise<boolean>;
}
