import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Footage, ViewfinderProps } from './types';

const PICTURE: MediaTrackConstraints = {
  facingMode: 'environment',
  width: { ideal: 1920 },
  height: { ideal: 1080 },
};

/** H.264 in MP4 where the browser can write it. Firefox writes only WebM. */
const FORMATS = ['video/mp4;codecs=avc1', 'video/mp4', 'video/webm'];

function film(recorder: MediaRecorder, maxSeconds: number): Promise<Footage> {
  return new Promise((resolve, reject) => {
    const contentType = recorder.mimeType.replace(/;.*/, '');
    const parts: Blob[] = [];
    const limit = setTimeout(() => recorder.stop(), maxSeconds * 1000);
    // An unplugged camera would otherwise leave the microphone recording alone.
    recorder.stream.getVideoTracks()[0]?.addEventListener('ended', () => recorder.stop());
    recorder.ondataavailable = ({ data }) => parts.push(data);
    recorder.onerror = () => reject(new Error('The browser could not record.'));
    recorder.onstop = () => {
      clearTimeout(limit);
      resolve({ uri: URL.createObjectURL(new Blob(parts, { type: contentType })), contentType });
    };
    recorder.start();
  });
}

export function Viewfinder({ ref, withSound, onReady, onError }: ViewfinderProps): ReactElement {
  const picture = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const fail = useEffectEvent((error: Error) => onError(error.message));

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: PICTURE, audio: withSound });
    opening.then(
      (stream) => {
        if (picture.current) picture.current.srcObject = stream;
      },
      (error: Error) => fail(error),
    );
    return () => {
      opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {},
      );
    };
  }, [withSound]);

  useImperativeHandle(ref, () => ({
    async record(maxSeconds) {
      const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
      recorder.current = new MediaRecorder(picture.current?.srcObject as MediaStream, { mimeType });
      return film(recorder.current, maxSeconds);
    },
    stop: () => recorder.current?.stop(),
  }));

  return (
    <video ref={picture} style={fill} aria-hidden autoPlay muted playsInline onPlaying={onReady} />
  );
}

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
