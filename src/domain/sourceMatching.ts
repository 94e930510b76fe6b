import { distance } from 'fastest-levenshtein';

import { normalizeText } from './text';
import type { Source } from './types';

const ABBREVIATIONS = new Map([
  ['h', 'hospital'],
  ['hosp', 'hospital'],
  ['cl', 'clinica'],
  ['clin', 'clinica'],
  ['n', 'nossa'],
  ['s', 'sao'],
  ['sra', 'senhora'],
  ['sta', 'santa'],
  ['sto', 'santo'],
]);
const FILLER_WORDS = new Set(['da', 'das', 'de', 'do', 'dos', 'e', 'ltda']);
/** Often left out of a name, but two different ones mean two different sources. */
const FACILITY_WORDS = new Set(['hospital', 'clinica', 'upa', 'ubs', 'maternidade', 'instituto']);
const UNIT_NUMBER = /^(\d+|[ivx]{1,4})$/;
const MIN_PREFIX_LENGTH = 4;
const MIN_MISSPELLED_LENGTH = 6;

function splitWords(name: string): string[] {
  return normalizeText(name)
    .split(/[\s.,;:/()'"–—-]+/)
    .filter(word => word && !FILLER_WORDS.has(word))
    .map(word => ABBREVIATIONS.get(word) ?? word);
}

/** Returns a key that is equal for spellings of one name, such as `HOSP. STA. CLARA`. */
export function getSourceNameKey(name: string): string {
  return splitWords(name).join(' ');
}

function isSameWord(word: string, sourceWord: string): boolean {
  if (word === sourceWord || UNIT_NUMBER.test(word)) {
    return word === sourceWord;
  }
  const isPrefix = word.length >= MIN_PREFIX_LENGTH && sourceWord.startsWith(word);
  return isPrefix || (word.length >= MIN_MISSPELLED_LENGTH && distance(word, sourceWord) <= 1);
}

/** Returns 0 unless `words` name the source, and more for each word of its name that they hold. */
function scoreMatch(words: string[], sourceWords: string[]): number {
  const initials = sourceWords.map(word => word[0]).join('');
  if (words.length === 1 && initials.length > 2 && words[0] === initials) {
    return 1;
  }
  const missing = sourceWords.filter(other => !words.some(word => isSameWord(word, other)));
  const extra = words.filter(word => !sourceWords.some(other => isSameWord(word, other)));
  const isMatch =
    sourceWords.some(word => !FACILITY_WORDS.has(word) && !missing.includes(word)) &&
    missing.every(word => FACILITY_WORDS.has(word)) &&
    !extra.some(word => UNIT_NUMBER.test(word) || (missing.length > 0 && FACILITY_WORDS.has(word)));
  return isMatch ? sourceWords.length - missing.length : 0;
}

/**
 * Returns the source that `name` most likely means, allowing for abbreviations, initials, added
 * words and one wrong letter a word. A tie gives no guess.
 */
export function guessSource(name: string, sources: readonly Source[]): Source | undefined {
  const words = splitWords(name);
  const [best, runnerUp] = sources
    .map(source => ({ source, score: scoreMatch(words, splitWords(source.name)) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  return best?.score === runnerUp?.score ? undefined : best.source;
}
