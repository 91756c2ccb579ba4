import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, mockCamera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api';
import { eraseTakes } from '@/features/uploads/take-actions';
import { readTakes } from '@/features/uploads/take-store';
import { takeFiles } from '@/platform/takes';
import { ThemeProvider } from '@/theme';
import { RecordScreen } from './record-screen';
import { WeighInScreen } from './weigh-in-screen';

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const mockCamera = { props: null, recordAsync: jest.fn(), stopRecording: jest.fn() };
  return {
    mockCamera,
    Camera: {
      getCameraPermissionsAsync: jest.fn(),
      requestCameraPermissionsAsync: jest.fn(),
      requestMicrophonePermissionsAsync: jest.fn(),
    },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCamera);
      useEffect(() => {
        if (!mockCamera.props) props.onCameraReady();
        mockCamera.props = props;
      });
      return null;
    },
  };
});
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: () => ({ lift: 'deadlift' }),
}));
jest.mock('@/platform/notifier', () => ({ notifier: { register: jest.fn() } }));
jest.mock('@/features/account/config', () => ({ useServerConfig: () => ({ mode: 'production' }) }));
jest.mock('@/features/account/me', () => ({
  useMe: () => ({
    user: { id: 'lifter', unit: 'kg' },
    records: {},
    quota: { prTriesLeft: 3, weighInsLeft: 1 },
  }),
}));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const setAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen(state)));

function allow({ camera = true, microphone = true, photos = true } = {}) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: camera });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: camera });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: microphone });
  MediaLibrary.getPermissionsAsync.mockResolvedValue({ granted: photos });
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: photos });
}

function show(element) {
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  render(
    <SafeAreaProvider initialMetrics={{ insets, frame: { x: 0, y: 0, width: 390, height: 844 } }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>{element}</ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
}

async function openCamera(element = <RecordScreen />, field = 'Weight') {
  show(element);
  fireEvent.changeText(await screen.findByLabelText(field), '100');
  press('Open camera');
  await waitFor(() => expect(screen.getByLabelText('Start recording')).toBeEnabled());
}

async function film(seconds, ...opening) {
  await openCamera(...opening);
  press('Start recording');
  await pass(seconds);
}

async function keptTake() {
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  const [take] = await readTakes('lifter');
  expect(router.replace).toHaveBeenCalledWith(`/submissions/${take.id}`);
  return take;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await eraseTakes('lifter');
  allow();
  mockCamera.props = null;
  mockCamera.recordAsync.mockImplementation(async ({ maxDuration }) => {
    await new Promise((stop) => {
      mockCamera.stopRecording.mockImplementation(stop);
      setTimeout(stop, maxDuration * 1000);
    });
    const video = new File(Paths.cache, 'recording');
    video.create({ overwrite: true });
    video.write('footage');
    return { uri: video.uri };
  });
});

test('a finished lift is stored, saved to photos untouched, and queued', async () => {
  await film(20);
  expect(mockCamera.props).toMatchObject({ mode: 'video', videoQuality: '1080p', mute: false });
  expect(mockCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 90, codec: 'avc1' });
  expect(screen.getByText('0:20')).toBeOnTheScreen();
  press('Finish');

  const take = await keptTake();
  expect(take).toMatchObject({
    kind: 'deadlift',
    claimedKg: 100,
    source: 'phone',
    stage: 'queued',
  });
  const uri = await takeFiles.locate(take.file.name);
  expect(uri).toMatch(Platform.OS === 'ios' ? /\.mov$/ : /\.mp4$/);
  expect(await new File(uri).text()).toBe('footage');
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(MediaLibrary.Asset.create.mock.calls).toEqual([[uri]]);
});

test('a denied microphone and photo library do not stop a take', async () => {
  allow({ microphone: false, photos: false });
  await film(5);
  expect(mockCamera.props.mute).toBe(true);
  press('Finish');
  expect((await keptTake()).stage).toBe('queued');
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
});

test('a weigh-in needs ten seconds, and never goes to photos', async () => {
  await film(9, <WeighInScreen />, 'Bodyweight');
  expect(screen.getByRole('button', { name: 'Finish in 1 s' })).toBeDisabled();
  await pass(1);
  press('Finish');
  expect(await keptTake()).toMatchObject({ kind: 'bodyweight', stage: 'queued' });
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
});

test('at the time limit the take is stored at once, and waits for an answer', async () => {
  await film(90);
  expect((await keptTake()).stage).toBe('undecided');
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
});

test('a discarded take leaves nothing behind, unless the discard is undone', async () => {
  await film(5);
  press('Discard');
  await screen.findByText('Take discarded. No try was used.');
  expect(await readTakes('lifter')).toEqual([]);
  press('Undo');
  expect((await keptTake()).stage).toBe('undecided');
});

test('full storage holds on to the take until it can be saved', async () => {
  jest.spyOn(takeFiles, 'keep').mockRejectedValueOnce(new Error('No space left on device'));
  await film(5);
  press('Finish');
  await screen.findByText('The take is not saved yet');
  press('Try again');
  expect((await keptTake()).stage).toBe('queued');
});

test('the start delay counts down, and leaving the app calls it off', async () => {
  await openCamera();
  fireEvent.press(screen.getByRole('radio', { name: '10 s' }));
  press('Start recording');
  await pass(3);
  expect(screen.getByText('7')).toBeOnTheScreen();
  await setAppState('background');
  await pass(10);
  expect(mockCamera.recordAsync).not.toHaveBeenCalled();

  press('Start recording');
  await pass(10);
  expect(mockCamera.recordAsync).toHaveBeenCalledTimes(1);
});

test('a denied camera leads to the settings, and coming back with it allowed opens the form', async () => {
  allow({ camera: false });
  show(<RecordScreen />);
  await screen.findByText('Camera access is off');
  expect(screen.queryByText('Open camera')).toBeNull();
  press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  allow();
  await setAppState('active');
  expect(await screen.findByText('Open camera')).toBeOnTheScreen();
});
