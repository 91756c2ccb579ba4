import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

export interface SignedSource {
  /** A short-lived link. Only the first is used, so refetching it never reloads the picture. */
  url: string;
  /** Asks the server for a fresh link. */
  renewUrl: () => Promise<string>;
  /** Seconds into the video at which it opens, paused. */
  startAt?: number;
}

/** `unreachable`: no fresh link could be had. `unplayable`: a fresh link failed as well. */
export type SignedStatus = 'loading' | 'ready' | 'unreachable' | 'unplayable';

export interface SignedPlayer {
  /** Replaced whenever the link is. */
  player: VideoPlayer;
  status: SignedStatus;
  seek: (seconds: number) => void;
  retry: () => void;
}

/** A failure this soon after a renewal is not the link's fault. */
const FRESH_LINK_MS = 15_000;

function moveTo(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

/**
 * An expo-video player that outlives its signed link. Players do not say why a load failed, so any
 * failure is answered with one fresh link, opened at the same place.
 */
export function useSignedPlayer({ url, renewUrl, startAt = 0 }: SignedSource): SignedPlayer {
  const [link, setLink] = useState({ url, renewals: 0 });
  const [status, setStatus] = useState<SignedStatus>('loading');
  const place = useRef({ seconds: startAt, playing: false });
  const renewedAt = useRef(-Infinity);
  // The title makes each renewal a new source, and so a new player, even if the link is unchanged.
  const player = useVideoPlayer({ uri: link.url, metadata: { title: `Take ${link.renewals}` } });

  async function renew(): Promise<void> {
    setStatus('loading');
    const fresh = await renewUrl().catch(() => null);
    if (fresh === null) return setStatus('unreachable');
    renewedAt.current = Date.now();
    setLink(({ renewals }) => ({ url: fresh, renewals: renewals + 1 }));
  }

  const recover = useEffectEvent(() => {
    if (Date.now() - renewedAt.current < FRESH_LINK_MS) setStatus('unplayable');
    else void renew();
  });

  useEffect(() => {
    let opened = false;
    moveTo(player, place.current.seconds);

    const subscription = player.addListener('statusChange', (change) => {
      if (change.status === 'error') {
        if (opened) {
          const seconds = player.currentTime || place.current.seconds;
          place.current = { seconds, playing: player.playing };
        }
        recover();
      } else if (change.status === 'readyToPlay' && !opened) {
        opened = true;
        // AVPlayer can drop a seek that arrives before its item does.
        if (player.currentTime < place.current.seconds - 0.001) {
          moveTo(player, place.current.seconds);
        }
        if (place.current.playing) player.play();
        setStatus('ready');
      }
    });
    return () => subscription.remove();
  }, [player]);

  return {
    player,
    status,
    seek(seconds) {
      place.current.seconds = seconds;
      moveTo(player, seconds);
    },
    retry: () => void renew(),
  };
}

// A browser rejects a start that a pause overtakes, and expo-video drops that promise.
if (process.env.EXPO_OS === 'web') {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    if (reason instanceof DOMException && reason.message.includes('play()')) event.preventDefault();
  });
}
