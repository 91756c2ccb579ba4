import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { ViewfinderProps } from './types';

/** Ample for 1080p H.264, and 90 seconds come to 135 MB, well inside the upload limit. */
const BITS_PER_SECOND = 12_000_000;

const CONTENT_TYPE = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';

export function Viewfinder({ ref, withSound, onReady, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async record(maxSeconds) {
      // Without a codec iOS ignores the bit rate, and may write HEVC, which many browsers cannot play.
      const video = await camera.current?.recordAsync({ maxDuration: maxSeconds, codec: 'avc1' });
      if (!video) throw new Error('The camera returned no video.');
      return { uri: video.uri, contentType: CONTENT_TYPE };
    },
    stop: () => camera.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing="back"
      videoQuality="1080p"
      videoBitrate={BITS_PER_SECOND}
      mute={!withSound}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(message)}
    />
  );
}
