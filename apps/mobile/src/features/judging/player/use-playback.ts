import {
  clampFrame,
  frameAfter,
  frameAt,
  frameMiddle,
  frameStart,
  type FrameTimes,
} from '@vpr/shared/judging';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { SignedPlayer } from '@/components/video';

export const SPEEDS = [0.25, 0.5, 0.75, 1] as const;

/** A section by its first and last frame. Until the last is marked, nothing loops. */
export interface Loop {
  from: number;
  to: number | null;
}

export interface Playback {
  frame: number;
  playing: boolean;
  loop: Loop | null;
  show: (frame: number) => void;
  step: (frames: number) => void;
  jump: (seconds: number) => void;
  toggle: () => void;
  /** Starts a video that has only just loaded, unless the judge got to it first. */
  playIfUntouched: () => void;
  /** Pauses, and returns the frame that stays on screen. */
  hold: () => number;
  markLoop: () => void;
}

const TICK_SECONDS = 0.04;

/** ExoPlayer shows the first frame at or after a seek; browsers and AVPlayer the one before it. */
const seekPoint = Platform.OS === 'android' ? frameStart : frameMiddle;

function tune(player: VideoPlayer, speed: number, playing: boolean): void {
  // On iOS, setting a rate starts a paused player.
  if (playing) player.playbackRate = speed;
  player.timeUpdateEventInterval = playing ? TICK_SECONDS : 0;
}

/** Muted, because a browser may refuse to start a video with sound by itself. */
function startMuted(player: VideoPlayer): void {
  player.muted = true;
  player.play();
}

/**
 * Playback in frames. While paused, the frame is what was asked for and the player follows; while
 * playing, the frame follows the player.
 */
export function usePlayback(video: SignedPlayer, times: FrameTimes, speed: number): Playback {
  const { player } = video;
  const [frame, setFrame] = useState(0);
  const [playing, setPlaying] = useState(false);
  const [loop, setLoop] = useState<Loop | null>(null);
  // Key presses can outrun rendering, and each must start from where the last one ended.
  const now = useRef({ frame: 0, playing: false });
  const touched = useRef(false);

  function record(next: { frame: number; playing: boolean }): void {
    touched.current = true;
    now.current = next;
    setFrame(next.frame);
    setPlaying(next.playing);
  }

  function current(): number {
    return now.current.playing ? frameAt(times, player.currentTime) : now.current.frame;
  }

  function show(target: number): void {
    if (now.current.playing) player.pause();
    video.seek(seekPoint(times, target));
    record({ frame: clampFrame(times, target), playing: false });
  }

  function playFrom(start: number): void {
    if (start !== now.current.frame) video.seek(seekPoint(times, start));
    startMuted(player);
    record({ frame: start, playing: true });
  }

  function play(): void {
    if (video.status !== 'ready' || now.current.playing) return;
    const atEnd = now.current.frame >= (loop?.to ?? times.length - 1);
    playFrom(atEnd ? (loop?.from ?? 0) : now.current.frame);
  }

  function hold(): number {
    const held = current();
    show(held);
    return held;
  }

  function markLoop(): void {
    const here = current();
    if (!loop) return setLoop({ from: here, to: null });
    if (loop.to !== null || here === loop.from) return setLoop(null);
    const from = Math.min(loop.from, here);
    setLoop({ from, to: Math.max(loop.from, here) });
    playFrom(from);
  }

  const follow = useEffectEvent((ended: boolean) => {
    if (!now.current.playing) return;
    const reached = ended ? times.length - 1 : current();
    record({ frame: reached, playing: !ended });
    if (loop?.to != null && (ended || reached > loop.to)) playFrom(loop.from);
  });

  // The system can pause too: a call, or unplugged headphones.
  const noticePause = useEffectEvent(() => {
    const finished = current() === times.length - 1;
    if (now.current.playing && player.status === 'readyToPlay' && !finished) hold();
  });

  useEffect(() => {
    const subscriptions = [
      player.addListener('timeUpdate', () => follow(false)),
      player.addListener('playToEnd', () => follow(true)),
      player.addListener('playingChange', ({ isPlaying }) => {
        if (!isPlaying && Platform.OS !== 'web') noticePause();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  useEffect(() => {
    tune(player, speed, playing);
    // A native player is released with its view; the web one would leave its timer running.
    return Platform.OS === 'web' ? () => tune(player, speed, false) : undefined;
  }, [player, speed, playing, video.status]);

  return {
    frame,
    playing,
    loop,
    show,
    step: (frames) => show(current() + frames),
    jump(seconds) {
      const target = frameAfter(times, current(), seconds);
      if (now.current.playing) playFrom(target);
      else show(target);
    },
    toggle: () => (now.current.playing ? void hold() : play()),
    playIfUntouched() {
      if (!touched.current) play();
    },
    hold,
    markLoop,
  };
}
