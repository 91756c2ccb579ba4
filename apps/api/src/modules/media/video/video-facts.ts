import type { VideoFacts } from '@vpr/shared/submissions';

/** What assets/demux-video.js answers. Frames are in decoding order, times in seconds. */
export interface DemuxedVideo {
  container: string;
  codec: string;
  width: number;
  height: number;
  frames: { at: number; lasts: number }[];
  tags: Record<string, string>;
}

export interface ReadVideo {
  facts: VideoFacts;
  /** When each shown frame starts, in seconds, ascending. */
  frameTimes: number[];
}

const CONTENT_TYPES: Record<string, string> = {
  'QuickTime File Format': 'video/quicktime',
  WebM: 'video/webm',
  Matroska: 'video/x-matroska',
};

const RECORDER_TAGS = [
  'com.apple.quicktime.make',
  'com.apple.quicktime.model',
  'com.apple.quicktime.software',
  'com.android.manufacturer',
  'com.android.model',
  'com.android.version',
  '©mak',
  '©mod',
  '©swr',
  '©too',
  'ENCODER',
];
const EDITORS = /lavf|handbrake|premiere|adobe|final cut|imovie|davinci|capcut|inshot/i;

/** Cameras hide a frame or two to line up with the sound, and drop a few under load. */
const TRIM_SECONDS = 0.2;
const GAP_SECONDS = 0.5;
const GAP_FRAMES = 5;
const MAX_GAPS = 10;

const toMicroseconds = (seconds: number) => Math.round(seconds * 1e6) / 1e6;

export function contentTypeOf({ container }: VideoFacts): string {
  return CONTENT_TYPES[container] ?? 'video/mp4';
}

function recorderOf(tags: Record<string, string>): string | null {
  const words = RECORDER_TAGS.flatMap((tag) => {
    const value = tags[tag]?.slice(0, 60).replace(/\p{C}/gu, '').trim();
    return value ? [tag === 'com.android.version' ? `Android ${value}` : value] : [];
  });
  return [...new Set(words)].join(' ') || null;
}

function gapsIn(frameTimes: number[]): number[] {
  const steps = frameTimes.slice(1).map((at, index) => ({ at, length: at - frameTimes[index]! }));
  const usual = steps.map(({ length }) => length).sort((a, b) => a - b)[steps.length >> 1] ?? 0;
  const longest = Math.max(GAP_SECONDS, GAP_FRAMES * usual);
  return steps.filter(({ length }) => length > longest).map(({ at }) => at);
}

/** Null when nothing in the file would be shown. */
export function describeVideo(
  { frames, tags, width, height, ...format }: DemuxedVideo,
  file: { size: number; sha256: string },
): ReadVideo | null {
  const shown = frames
    .filter(({ at, lasts }) => at >= 0 || toMicroseconds(at + lasts) > 0)
    .sort((a, b) => a.at - b.at);
  const last = shown.at(-1);
  if (!last || !(width > 0 && height > 0) || !Number.isSafeInteger(width * height)) return null;

  const frameTimes = [...new Set(shown.map(({ at }) => toMicroseconds(Math.max(0, at))))];
  const durationSeconds = toMicroseconds(last.at + last.lasts - frameTimes[0]!);
  if (!Number.isFinite(durationSeconds)) return null;

  const recorder = recorderOf(tags);
  const editSigns: VideoFacts['editSigns'] = gapsIn(frameTimes)
    .slice(0, MAX_GAPS)
    .map((atSeconds) => ({ kind: 'gap', atSeconds }));
  if (frames.some(({ at }) => at < -TRIM_SECONDS))
    editSigns.unshift({ kind: 'trimmed', atSeconds: 0 });
  if (recorder && EDITORS.test(recorder)) editSigns.push({ kind: 'editor', atSeconds: null });

  return {
    facts: { ...file, ...format, width, height, durationSeconds, recorder, editSigns },
    frameTimes,
  };
}
