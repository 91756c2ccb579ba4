export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  /** Other names that find it: "UK", "Holland". */
  aliases?: readonly string[];
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[\s,()-]+/g, ' ')
    .trim();
}

/** Lower is closer: the whole name, its start, the start of a word, anywhere; else no match. */
function distance(name: string, typed: string): number {
  if (name === typed) return 0;
  if (name.startsWith(typed)) return 1;
  if (name.includes(` ${typed}`)) return 2;
  return name.includes(typed) ? 3 : Infinity;
}

/** The options that match, closest first, whatever the case, accents or punctuation. */
export function matchOptions<Option extends PickerOption>(
  options: readonly Option[],
  search: string,
): readonly Option[] {
  const typed = fold(search);
  if (typed === '') return options;
  return options
    .map((option) => {
      const names = [option.label, ...(option.aliases ?? [])];
      const closest = Math.min(...names.map((name) => distance(fold(name), typed)));
      return { option, closest: option.value.toLowerCase() === typed ? 0 : closest };
    })
    .filter(({ closest }) => closest < Infinity)
    .sort((a, b) => a.closest - b.closest)
    .map(({ option }) => option);
}
