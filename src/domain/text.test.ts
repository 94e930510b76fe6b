import { compareNames, normalizeText } from './text';

test('normalizeText ignores case, accents and extra whitespace', () => {
  expect(normalizeText('  São   LUÍS ')).toBe('sao luis');
});

test('compareNames sorts accented letters with their base letter', () => {
  expect(['Zeca', 'Érica', 'ana'].sort(compareNames)).toEqual(['ana', 'Érica', 'Zeca']);
});
