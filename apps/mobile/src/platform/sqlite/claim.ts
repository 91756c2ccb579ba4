/** A phone runs one copy of the app, which has its databases to itself. */
export function claimStorage(): Promise<void> {
  return Promise.resolve();
}
