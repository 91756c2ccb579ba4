import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { filmTake } from './film-take';

/** Like both phones' cameras, it reports success however the recording ended. */
function rollCamera() {
  const file = new File(Paths.cache, 'take.mov');
  file.create({ overwrite: true });
  const footage = { uri: file.uri, contentType: 'video/quicktime' };
  let complete;
  const camcorder = {
    record: () => new Promise((resolve) => (complete = () => resolve(footage))),
    stop: jest.fn(),
  };
  const filming = filmTake(camcorder, 90);
  const [, setAppState] = AppState.addEventListener.mock.calls.at(-1);
  return { file, footage, camcorder, filming, complete, setAppState };
}

beforeEach(() => jest.useFakeTimers());

test.each(['background', 'inactive'])('going %s discards the take', async (state) => {
  const { file, camcorder, filming, complete, setAppState } = rollCamera();
  jest.advanceTimersByTime(20_000);
  setAppState(state);
  expect(camcorder.stop).toHaveBeenCalledTimes(1);
  filming.end('finished');
  complete();
  expect(await filming.outcome).toEqual({ ending: 'interrupted' });
  expect(file.exists).toBe(false);
});

test('a camera that stops early by itself was interrupted', async () => {
  const { file, filming, complete } = rollCamera();
  jest.advanceTimersByTime(20_000);
  complete();
  expect(await filming.outcome).toEqual({ ending: 'interrupted' });
  expect(file.exists).toBe(false);
});

test('leaving the app while a finished take is being written keeps it', async () => {
  const { file, footage, filming, complete, setAppState } = rollCamera();
  jest.advanceTimersByTime(20_000);
  filming.end('finished');
  setAppState('background');
  complete();
  expect(await filming.outcome).toEqual({ ending: 'finished', footage, seconds: 20 });
  expect(file.exists).toBe(true);
});

test('a take that runs to the limit is complete', async () => {
  const { footage, filming, complete } = rollCamera();
  jest.advanceTimersByTime(90_200);
  complete();
  expect(await filming.outcome).toMatchObject({ ending: 'limit', footage });
});
