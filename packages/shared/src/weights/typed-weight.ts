import { fromKg, toKg, type Unit } from './units';

const TYPED_WEIGHT = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(kg|lb)s?)?$/;

/** "1,005" is a thousand and five to one lifter, and just over one to another. */
const AMBIGUOUS_COMMA = /^[1-9],\d{3}$/;

/** Arabic and Persian keypads type their own digits, whose code points end in the digit's value. */
function withLatinDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

/**
 * Reads a weight as people type it, with a decimal point or comma, or gives null. Given the
 * field's unit, it also reads "100 kg" and "225lbs", and answers in the field's unit.
 */
export function readTypedWeight(text: string, fieldUnit?: Unit): number | null {
  const clean = withLatinDigits(text.normalize('NFKC')).trim().toLowerCase();
  const [, figure, suffix] = TYPED_WEIGHT.exec(clean) ?? [];
  if (!figure || AMBIGUOUS_COMMA.test(figure)) return null;

  const value = Number(figure.replace(',', '.'));
  if (!Number.isFinite(value)) return null;
  if (!suffix || suffix === fieldUnit) return value;
  return fieldUnit ? fromKg(toKg(value, suffix as Unit), fieldUnit) : null;
}
