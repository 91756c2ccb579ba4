import { between, FLOOR, liftPose, weighInPose } from './poses.js';

export const SIZE = 540;
const PLATES = {
  25: { colour: '#d8333c', radius: 46 },
  20: { colour: '#2f6fdb', radius: 46 },
  15: { colour: '#e0b321', radius: 41 },
  10: { colour: '#2f9e55', radius: 34 },
  5: { colour: '#e8e8ec', radius: 25 },
  2.5: { colour: '#55555f', radius: 19 },
};
const SKIN = '#c99873';
const SINGLET = '#3d4a66';

const line = (from, to, width, colour) =>
  `<path d="M${from.x} ${from.y}L${to.x} ${to.y}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
const box = (x, y, width, height, colour) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${colour}"/>`;
const text = (x, y, size, colour, words) =>
  `<text x="${x}" y="${y}" font-size="${size}" fill="${colour}" font-family="sans-serif" font-weight="bold" text-anchor="middle">${words}</text>`;
const disc = ({ x, y }, radius, colour) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;

function figure({ ankle, knee, hip, shoulder, head, elbow, hand }) {
  return [
    line(ankle, knee, 22, SKIN),
    line(knee, hip, 30, SKIN),
    line(hip, { x: (hip.x + knee.x) / 2, y: (hip.y + knee.y) / 2 }, 33, SINGLET),
    line(hip, shoulder, 42, SINGLET),
    line({ x: ankle.x - 4, y: ankle.y + 4 }, { x: ankle.x + 26, y: ankle.y + 4 }, 16, '#f5f5f7'),
    disc(head, 21, SKIN),
    line(shoulder, elbow, 19, SKIN),
    line(elbow, hand, 16, SKIN),
    disc(knee, 4, '#fff'),
    disc(hip, 4, '#fff'),
  ].join('');
}

/** One end of the bar, seen at an angle so that every plate shows its edge. */
function sleeve(bar, perSide, side) {
  const along = (distance) => ({ x: bar.x + side * distance, y: bar.y - side * distance * 0.1 });
  const plates = perSide.map((kg, index) => {
    const { x, y } = along(72 + index * 12);
    const { colour, radius } = PLATES[kg];
    return `<ellipse cx="${x}" cy="${y}" rx="${radius * 0.36}" ry="${radius}" fill="${colour}" stroke="#111114" stroke-width="2"/>`;
  });
  const steel = line(bar, along(150), 6, '#b9bcc6');
  return steel + (side < 0 ? plates : plates.reverse()).join('');
}

function plateLegend(perSide) {
  const left = SIZE / 2 - (perSide.length - 1) * 24 + 78;
  const chips = perSide.map((kg, index) => {
    const x = left + index * 48;
    return (
      box(x - 21, 492, 42, 28, PLATES[kg].colour) +
      text(x, 512, 16, kg === 5 || kg === 15 ? '#111' : '#fff', kg)
    );
  });
  return text(left - 116, 512, 15, '#c9c9d2', '20 kg bar, each side') + chips.join('');
}

function lift(clip, progress) {
  const pose = liftPose(clip, progress);
  const legs = box(150, FLOOR - 80, 12, 80, '#55555f') + box(316, FLOOR - 80, 12, 80, '#55555f');
  const bench = clip.kind === 'bench' ? legs + box(120, FLOOR - 91, 226, 16, '#7c2a30') : '';
  const [far, near] = [1, -1].map((side) => sleeve(pose.bar, clip.perSide, side));
  return far + bench + figure(pose) + near + plateLegend(clip.perSide);
}

function weighIn(clip, progress) {
  const reading = (clip.kg * between(0.36, 0.5, progress)).toFixed(1);
  const glare = clip.fault && progress > 0.4 ? box(338, 274, 164, 66, '#f0f0e6') : '';
  return [
    box(196, FLOOR - 18, 230, 18, '#84848f'),
    box(414, 340, 12, 120, '#84848f'),
    box(332, 268, 176, 78, '#84848f'),
    box(338, 274, 164, 66, '#0c0c0f'),
    text(420, 320, 34, '#d2f34b', `${reading} kg`),
    glare,
    figure(weighInPose(between(0.22, 0.42, progress))),
  ].join('');
}

export function drawFrame(clip, progress) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <rect width="${SIZE}" height="${SIZE}" fill="#1e1e24"/>
    <rect y="${FLOOR - 24}" width="${SIZE}" height="${SIZE}" fill="#2e2b2a"/>
    ${text(SIZE / 2, 52, 30, '#84848f', 'SAMPLE')}
    ${clip.kind === 'bodyweight' ? weighIn(clip, progress) : lift(clip, progress)}
  </svg>`;
}
