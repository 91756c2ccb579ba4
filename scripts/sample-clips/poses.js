// Where each joint is, seen from the side, as a lift goes from its start (0) to its turn (1).
export const FLOOR = 470;
const LIMB = { shin: 88, thigh: 92, trunk: 122, upperArm: 60, forearm: 62 };

const point = (x, y) => ({ x, y });
const mix = (from, to, share) => from + (to - from) * share;

/** The end of a limb that leans `degrees` forward of straight up. */
function reach({ x, y }, length, degrees) {
  const angle = (degrees * Math.PI) / 180;
  return point(x + length * Math.sin(angle), y - length * Math.cos(angle));
}

function stand(shinLean, thighLean, trunkLean) {
  const ankle = point(255, FLOOR - 12);
  const knee = reach(ankle, LIMB.shin, shinLean);
  const hip = reach(knee, LIMB.thigh, thighLean);
  const shoulder = reach(hip, LIMB.trunk, trunkLean);
  return { ankle, knee, hip, shoulder, head: reach(shoulder, 36, trunkLean * 0.7 + 14) };
}

function squat(down, fault) {
  const depth = down * (fault === 'depth' ? 0.66 : 1);
  const body = stand(mix(0, 36, depth), mix(0, -106, depth), mix(3, 26, Math.sqrt(depth)));
  const bar = point(body.shoulder.x - 10, body.shoulder.y + 2);
  return { ...body, elbow: point(bar.x - 34, bar.y + 46), hand: bar, bar };
}

function deadlift(up, fault) {
  const height = up * (fault === 'lockout' ? 0.72 : 1);
  const body = stand(mix(16, 0, height), mix(-62, 0, height), mix(74, -4, height));
  const hand = point(mix(286, 272, height), body.shoulder.y + LIMB.upperArm + LIMB.forearm);
  const elbow = point(mix(body.shoulder.x, hand.x, 0.5), mix(body.shoulder.y, hand.y, 0.5));
  return { ...body, elbow, hand, bar: hand };
}

function bench(down, fault, progress) {
  const thrust = fault === 'equipment' ? Math.max(0, 1 - Math.abs(progress - 0.62) / 0.16) : 0;
  const shoulder = point(190, FLOOR - 112);
  const hand = point(shoulder.x + mix(0, 34, down), shoulder.y - mix(122, 26, down));
  return {
    ankle: point(388, FLOOR - 12),
    knee: point(398, FLOOR - 104),
    hip: point(310, shoulder.y - 44 * Math.min(1, thrust * 1.5)),
    shoulder,
    head: point(shoulder.x - 38, shoulder.y),
    elbow: point(shoulder.x + mix(0, 44, down), shoulder.y + mix(-60, 34, down)),
    hand,
    bar: hand,
  };
}

/** Eases from 0 to 1 between two moments. */
export function between(start, end, now) {
  const share = Math.min(1, Math.max(0, (now - start) / (end - start)));
  return share * share * (3 - 2 * share);
}

export function liftPose({ kind, fault }, progress) {
  if (kind === 'deadlift') {
    return deadlift(between(0.12, 0.5, progress) - between(0.76, 0.95, progress), fault);
  }
  const down = between(0.15, 0.42, progress) - between(0.48, 0.82, progress);
  return kind === 'squat' ? squat(down, fault) : bench(down, fault, progress);
}

/** A lifter who walks up to the scale and steps on it. */
export function weighInPose(walked) {
  const upright = stand(0, 0, 0);
  const { x, y } = upright.shoulder;
  const joints = { ...upright, elbow: point(x - 4, y + 60), hand: point(x + 8, y + 120) };
  const rise = 18 * between(0.4, 0.7, walked) + 12 * Math.sin(walked * Math.PI);
  const shift = ([name, at]) => [name, point(at.x + mix(-170, -10, walked), at.y - rise)];
  return Object.fromEntries(Object.entries(joints).map(shift));
}
