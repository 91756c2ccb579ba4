export interface EmblemProps {
  path: string;
  size: number;
  color: string;
  /** Without one, the emblem is decoration. */
  label?: string;
}
