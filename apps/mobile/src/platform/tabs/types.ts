/** Coordinates the copies of the app that share one storage: a browser's tabs, or a phone's one. */
export interface Tabs {
  /** Runs `work` once nobody else holds `lock`. Not re-entrant. */
  exclusively<T>(lock: string, work: () => Promise<T>): Promise<T>;
  /** Calls `listener` with the key whenever another tab changes storage. */
  onStorageChange(listener: (key: string | null) => void): () => void;
}
