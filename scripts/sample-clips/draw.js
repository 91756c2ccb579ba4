// Redraws the clips listed in apps/api/assets/clips/clips.json, or only those named.
// Needs ffmpeg with libx264.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawFrame, SIZE } from './scene.js';

const FOLDER = new URL('../../apps/api/assets/clips/', import.meta.url);

async function encode(clip) {
  const [seconds, rate] = clip.kind === 'bodyweight' ? [12, 15] : [6, 30];
  const options = `-v error -y -f rawvideo -pix_fmt rgba -s ${SIZE}x${SIZE} -r ${rate} -i -
    -c:v libx264 -pix_fmt yuv420p -crf 30 -g 60 -fflags +bitexact -movflags +faststart`;
  const file = fileURLToPath(new URL(`${clip.name}.mp4`, FOLDER));
  const ffmpeg = spawn('ffmpeg', [...options.split(/\s+/), file], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });

  const frames = seconds * rate;
  for (let frame = 0; frame < frames; frame += 1) {
    const svg = Buffer.from(drawFrame(clip, frame / frames));
    if (!ffmpeg.stdin.write(await sharp(svg).raw().toBuffer())) await once(ffmpeg.stdin, 'drain');
  }
  ffmpeg.stdin.end();
  const [code] = await once(ffmpeg, 'exit');
  if (code !== 0) throw new Error(`ffmpeg could not write ${file}`);
}

const names = process.argv.slice(2);
for (const clip of JSON.parse(await readFile(new URL('clips.json', FOLDER), 'utf8'))) {
  if (names.length === 0 || names.includes(clip.name)) await encode(clip);
}
