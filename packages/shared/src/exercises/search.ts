import { STAPLE_IDS, type Exercise } from './catalogue';

/** Lower case, without accents or punctuation: "Pull-Up" and "pull up" are the same words. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

const SHORT_FORMS = { barbell: 'bb', dumbbell: 'db', kettlebell: 'kb', bodyweight: 'bw' };
const SHORTEST_TYPO = 4;

const Match = { Exact: 0, Name: 1, Detail: 2, Typo: 3, None: 4 } as const;

interface Terms {
  /** The name and each alias, run together. */
  phrases: string[];
  words: string[];
  details: string[];
}

const termsCache = new WeakMap<Exercise, Terms>();

function termsOf(exercise: Exercise): Terms {
  let terms = termsCache.get(exercise);
  if (!terms) {
    const names = [exercise.name, ...(exercise.aliases ?? [])].map(wordsOf);
    const shortForms = Object.entries(SHORT_FORMS).filter(([long]) => long === exercise.equipment);
    terms = {
      phrases: names.map((words) => singular(words.join(''))),
      // Each word runs on into the rest of its name, so that "pullup" finds "Pull-Up".
      words: names.flatMap((words) => words.map((_, from) => words.slice(from).join(''))),
      details: [...exercise.muscleGroups, exercise.equipment ?? '', ...shortForms.flat()],
    };
    termsCache.set(exercise, terms);
  }
  return terms;
}

/** Whether `word` starts with `typed`, but for one wrong, missing, extra or swapped letter. */
function startsNearly(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    word.startsWith(typed.slice(at + 1), at + 1) ||
    word.startsWith(typed.slice(at), at + 1) ||
    word.startsWith(typed.slice(at + 1), at) ||
    (swapped && word.startsWith(typed.slice(at + 2), at + 2))
  );
}

function matchWord({ words, details }: Terms, typed: string): number {
  if (words.some((word) => word.startsWith(typed))) return Match.Name;
  if (details.some((word) => word.startsWith(typed))) return Match.Detail;
  const forgiven =
    typed.length >= SHORTEST_TYPO &&
    [...words, ...details].some((word) => startsNearly(word, typed));
  return forgiven ? Match.Typo : Match.None;
}

/** "Pull ups" and "curls" name the same exercises as "pull up" and "curl". */
const singular = (word: string): string => word.replace(/(?<=..)s$/, '');

function matchOf(exercise: Exercise, typed: string[]): number {
  const terms = termsOf(exercise);
  if (terms.phrases.includes(singular(typed.join('')))) return Match.Exact;
  return Math.max(Match.Name, ...typed.map((word) => matchWord(terms, singular(word))));
}

/**
 * The exercises that fit `query`, best match first. Among equal matches the lifter's habits lead
 * (`uses`, by exercise id), then the staples. Near misses show only when nothing else fits.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
  uses: ReadonlyMap<string, number> = new Map(),
): Exercise[] {
  const typed = wordsOf(query);
  const found = exercises.map((exercise) => ({
    exercise,
    match: typed.length === 0 ? Match.Name : matchOf(exercise, typed),
    uses: uses.get(exercise.id) ?? 0,
    staple: STAPLE_IDS.includes(exercise.id) ? STAPLE_IDS.indexOf(exercise.id) : STAPLE_IDS.length,
  }));
  const worst = found.some(({ match }) => match < Match.Typo) ? Match.Detail : Match.Typo;
  return found
    .filter(({ match }) => match <= worst)
    .sort(
      (a, b) =>
        a.match - b.match ||
        b.uses - a.uses ||
        a.staple - b.staple ||
        (a.exercise.name < b.exercise.name ? -1 : 1),
    )
    .map(({ exercise }) => exercise);
}
