import { en } from './en';
import { chooseLanguage } from './index';
import { ptBR } from './pt-BR';

function getPlaceholders(resource) {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/{{\w+}}/g))].filter(name => name !== '{{count}}').sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, getPlaceholders(value)]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholders(ptBR)).toEqual(getPlaceholders(en));
});

test.each([
  [['pt-PT', 'en-US'], 'pt-BR'],
  [['es-AR', 'en-GB'], 'en'],
  [['de-DE'], 'pt-BR'],
])('device languages %j select %s', (languageTags, expected) => {
  expect(chooseLanguage(languageTags)).toBe(expected);
});
