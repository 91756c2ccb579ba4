// Lists a video's frames and tags, in a process of its own: a damaged index can make the parser
// allocate without end. The parent holds the file and answers each { read } with its bytes.
import { CustomSource, EncodedPacketSink, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

const MAX_FRAMES = 100_000;
const MAX_LOST_SECONDS = 1;
const awaitedReads = new Map();
let lastReadId = 0;

function read(start, end) {
  return new Promise((resolve) => {
    const id = ++lastReadId;
    awaitedReads.set(id, resolve);
    process.send({ type: 'read', id, start, end });
  });
}

async function demux(input) {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!codec) return null;

  const sink = new EncodedPacketSink(track);
  const frames = [];
  for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
    if (frames.push({ at: packet.timestamp, lasts: packet.duration }) > MAX_FRAMES) return null;
  }
  // The parser passes over frames that a file cut short has lost; its header still counts them.
  const lostSeconds = (await track.getDurationFromMetadata()) - (await input.computeDuration());
  if (lostSeconds > MAX_LOST_SECONDS) return null;

  const { raw = {} } = await input.getMetadataTags();
  return {
    container: (await input.getFormat()).name,
    codec,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    frames,
    tags: Object.fromEntries(Object.entries(raw).filter(([, value]) => typeof value === 'string')),
  };
}

process.on('message', async (message) => {
  if (message.type === 'bytes') {
    awaitedReads.get(message.id)?.(message.bytes);
    awaitedReads.delete(message.id);
    return;
  }
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({ getSize: () => message.size, read, prefetchProfile: 'fileSystem' }),
  });
  const video = await demux(input).catch(() => null);
  input.dispose();
  awaitedReads.clear();
  process.send({ type: 'done', video });
});
