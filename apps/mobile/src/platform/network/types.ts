export interface Network {
  /** Calls `listener` when the device gains, loses or switches its network. */
  onChange(listener: () => void): () => void;
}
