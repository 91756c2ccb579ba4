const lastInLine = new Map<string, Promise<unknown>>();

/** A lock within this JavaScript runtime. */
export function inTurn<T>(lock: string, work: () => Promise<T>): Promise<T> {
  const turn = (lastInLine.get(lock) ?? Promise.resolve()).then(work, work);
  lastInLine.set(lock, turn);
  return turn;
}
