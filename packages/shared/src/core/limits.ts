const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: 1 * MB,
  syncBytes: 5 * MB,
  videoBytes: 500 * MB,
  imageBytes: 15 * MB,
  imagePixels: 50_000_000,
  importBytes: 50 * MB,
} as const;

export function formatMegabytes(bytes: number): string {
  return `${Math.round(bytes / MB)} MB`;
}
