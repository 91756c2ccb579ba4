import { expect, test } from 'vitest';
import { CATALOGUE, STAPLE_IDS } from './catalogue';
import { searchExercises } from './search';

const names = (query, uses = undefined, exercises = CATALOGUE) =>
  searchExercises(exercises, query, uses).map(({ name }) => name);

test('ids and names are unique, and the staples exist', () => {
  const ids = CATALOGUE.map(({ id }) => id);
  expect(new Set(ids).size).toBe(CATALOGUE.length);
  expect(ids).toEqual(expect.arrayContaining([...STAPLE_IDS]));
  for (const { name } of CATALOGUE) expect(names(name)[0]).toBe(name);
});

test.each([
  ['ohp', 'Overhead Press'],
  ['RDL', 'Romanian Deadlift'],
  ['bench', 'Bench Press'],
  ['pullup', 'Pull-Up'],
  ['pull ups', 'Pull-Up'],
  ['db row', 'Chest-Supported Dumbbell Row'],
  ['press incline dumb', 'Incline Dumbbell Bench Press'],
  ['Squat (Barbell)', 'Squat'],
  ['sqaut', 'Squat'],
  ['dedlift', 'Deadlift'],
  ['bennch', 'Bench Press'],
  ['romamian', 'Romanian Deadlift'],
])('"%s" finds %s first', (query, name) => {
  expect(names(query)[0]).toBe(name);
});

test('habits lead, though not past an exact name', () => {
  const uses = new Map([['front-squat', 9]]);
  expect(names('', uses).slice(0, 2)).toEqual(['Front Squat', 'Squat']);
  expect(names('squa', uses)[0]).toBe('Front Squat');
  expect(names('squat', uses).slice(0, 2)).toEqual(['Squat', 'Front Squat']);
});

test('accents and other scripts are searchable, and nonsense finds nothing', () => {
  const own = ['Développé couché', 'Жим лёжа'].map((name) => ({
    id: name,
    name,
    muscleGroups: [],
  }));
  expect(names('developpe', undefined, own)).toEqual(['Développé couché']);
  expect(names('ЖИМ', undefined, own)).toEqual(['Жим лёжа']);
  expect(names('qqqq')).toEqual([]);
});
