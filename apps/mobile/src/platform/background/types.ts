export interface BackgroundWork {
  /**
   * Names a job that the system may run with no screen mounted, so call it while the bundle
   * loads. Returns the way to ask the system to start running it now and then.
   */
  define(name: string, job: () => Promise<void>): () => Promise<void>;
}
