import { claimFault, type Lift } from '@vpr/shared/submissions';
import {
  loadKg,
  loadTotal,
  MAX_PLATES_PER_SIDE,
  platesFor,
  readTypedWeight,
  standardBar,
  toKg,
  type EmptyBar,
  type Load,
  type Unit,
} from '@vpr/shared/weights';

/** A weight and its plates while they are being entered. Each follows the one changed last. */
export interface LoadDraft {
  text: string;
  load: Load;
  ledBy: 'weight' | 'plates';
}

export function emptyDraft(unit: Unit): LoadDraft {
  return { text: '', load: { ...standardBar(unit), perSide: [] }, ledBy: 'weight' };
}

function fromWeight(text: string, bar: EmptyBar): LoadDraft {
  const total = readTypedWeight(text, bar.unit);
  const load = total === null ? null : platesFor(total, bar);
  return { text, load: load ?? { ...bar, perSide: [] }, ledBy: 'weight' };
}

function fromPlates(load: Load): LoadDraft {
  return { text: String(loadTotal(load)), load, ledBy: 'plates' };
}

export function typeWeight({ load }: LoadDraft, text: string): LoadDraft {
  return fromWeight(text, load);
}

export function addPlate(draft: LoadDraft, plate: number): LoadDraft {
  const { load } = draft;
  if (load.perSide.length >= MAX_PLATES_PER_SIDE) return draft;
  return fromPlates({ ...load, perSide: [...load.perSide, plate].sort((a, b) => b - a) });
}

export function removePlate({ load }: LoadDraft, index: number): LoadDraft {
  return fromPlates({ ...load, perSide: load.perSide.filter((_, at) => at !== index) });
}

export function changeBar(draft: LoadDraft, change: Partial<Omit<EmptyBar, 'unit'>>): LoadDraft {
  const load = { ...draft.load, ...change };
  return draft.ledBy === 'weight' ? fromWeight(draft.text, load) : fromPlates(load);
}

/** Another unit means another gym's plates. A typed figure stays: it was meant in that unit. */
export function changeUnit(draft: LoadDraft, unit: Unit): LoadDraft {
  if (unit === draft.load.unit) return draft;
  return fromWeight(draft.ledBy === 'weight' ? draft.text : '', standardBar(unit));
}

/** The claim that the draft makes, or what stops it from making one. */
export function readDraft(
  { text, load }: LoadDraft,
  kind: Lift,
): { claimedKg: number; fault?: undefined } | { claimedKg?: undefined; fault: string } {
  const { unit } = load;
  const total = readTypedWeight(text, unit);
  if (total === null)
    return { fault: 'Enter the weight on the bar, such as 142.5, or tap plates.' };

  const fault = claimFault({ kind, claimedKg: toKg(total, unit), plates: load }, unit);
  if (!fault) return { claimedKg: loadKg(load) };
  if (fault.field === 'claimedKg') return { fault: fault.message };
  return {
    fault: `No plates add up to ${total} ${unit} on this bar. Change the weight or the bar.`,
  };
}
