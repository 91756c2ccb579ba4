import { File, Paths } from 'expo-file-system';
import { takeFiles } from '.';

const MB = 1024 * 1024;

async function keepVideo(name, bytes) {
  const fromCamera = new File(Paths.cache, 'camera.mov');
  fromCamera.create({ overwrite: true });
  fromCamera.write(bytes);
  const size = await takeFiles.keep(name, { uri: fromCamera.uri, contentType: 'video/quicktime' });
  return { fromCamera, size };
}

function watchUploads(status) {
  const uploads = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (url, options) {
    uploads.push({ uri: this.uri, bytes: await this.bytes(), method: options.httpMethod });
    return { status, body: '', headers: {} };
  });
  return uploads;
}

const transferFrom = (offset) => ({ url: 'https://example.com/u', headers: {}, offset });

afterEach(() => jest.restoreAllMocks());

test('a take moves out of the cache into documents, unchanged, until it is removed', async () => {
  const { fromCamera, size } = await keepVideo('a.mov', Uint8Array.of(1, 2, 3));
  const kept = new File(await takeFiles.locate('a.mov'));
  expect(kept.uri.startsWith(Paths.document.uri)).toBe(true);
  expect([size, fromCamera.exists, [...(await kept.bytes())]]).toEqual([3, false, [1, 2, 3]]);

  await takeFiles.remove('a.mov');
  await takeFiles.remove('a.mov');
  expect(kept.exists).toBe(false);
});

test('a first attempt hands the system the file itself, and reports a refusal', async () => {
  await keepVideo('b.mov', Uint8Array.of(1, 2, 3));
  const uploads = watchUploads(409);
  expect(await takeFiles.send('b.mov', transferFrom(0))).toBe(409);
  expect(uploads).toMatchObject([{ uri: await takeFiles.locate('b.mov'), method: 'PATCH' }]);
});

test('a resumed upload sends a bounded slice from the offset, and clears it away', async () => {
  const video = new Uint8Array(9 * MB);
  video[1000] = 7;
  await keepVideo('c.mov', video);
  const uploads = watchUploads(204);
  await takeFiles.send('c.mov', transferFrom(1000));
  await takeFiles.send('c.mov', transferFrom(1000 + 8 * MB));

  expect(uploads.map(({ bytes }) => bytes.length)).toEqual([8 * MB, MB - 1000]);
  expect(uploads[0].bytes[0]).toBe(7);
  expect(new File(uploads[0].uri).exists).toBe(false);
});
