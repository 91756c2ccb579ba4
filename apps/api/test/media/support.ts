import { createHash } from 'node:crypto';
import { request } from 'node:http';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { videoFor } from '../support/takes';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A folder, unless `npm run test:s3` has started an object store. */
export function storeUnderTest() {
  const bucket = process.env.TEST_S3;
  return bucket ? { media: { kind: 's3', ...JSON.parse(bucket) } } : {};
}

/** Promises the rest of the file, sends only `bytes`, and then goes quiet like a phone in a lift. */
export function stallUpload({ url, headers, offset }, size, bytes) {
  const patch = request(url, {
    method: 'PATCH',
    headers: { ...headers, 'content-length': size - offset },
  });
  patch.on('error', () => {}).write(bytes);
  return patch;
}

/** The six-second squat in a new file, with other times, tags or container. */
export async function remux({ retime = (at) => at, raw = {}, format = new Mp4OutputFormat() }) {
  const input = new Input({ source: new BufferSource(videoFor()), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  output.setMetadataTags({ raw });
  await output.start();
  const decoderConfig = await track.getDecoderConfig();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet.clone({ timestamp: retime(packet.timestamp) }), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Overwrites one 32-bit field, `offset` bytes after the name of an MP4 box. */
export function withField(video, box, offset, value) {
  video.writeUInt32BE(value, video.indexOf(box) + 4 + offset);
  return video;
}
