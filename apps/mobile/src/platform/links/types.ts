export interface Links {
  /** Opens a web page outside the app, which keeps its place. */
  open(url: string): Promise<unknown>;
  /** A browser with no share sheet copies the link instead. */
  share(url: string): Promise<'offered' | 'copied'>;
}
