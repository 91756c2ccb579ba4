import { describe, expect, it } from 'vitest';
import { visibleText } from './text';

const name = visibleText({ label: 'Name', max: 3 });
const problem = (text) => name.safeParse(text).error?.issues[0].message;

describe('visibleText', () => {
  it('counts what a person sees', () => {
    expect(name.parse(' 👨‍👩‍👧‍👦🇳🇴e\u0301 ')).toBe('👨‍👩‍👧‍👦🇳🇴e\u0301');
    expect(problem('abcd')).toBe('Name can have 3 characters at most.');
    expect(problem(`a${'\u0301'.repeat(500)}`)).toBe('Name can have 3 characters at most.');
  });

  it.each(['', '  \n', '\u200b', '\u3164', '\u2800'])('refuses %j as blank', (text) => {
    expect(problem(text)).toBe('Name cannot be blank.');
  });

  it.each(['a\0', 'a\ud800'])('refuses %j, which no database column holds', (text) => {
    expect(problem(text)).toBe('Name holds a character that cannot be saved.');
  });
});
