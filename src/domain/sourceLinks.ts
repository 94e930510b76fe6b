import { v4 as createUuid } from 'uuid';

import type { Ledger } from './ledger';
import { MAX_NAME_LENGTH } from './limits';
import { getSourceNameKey, guessSource } from './sourceMatching';
import { createSource, findSourceByName } from './sources';
import type { Source } from './types';

/** The user's decisions about source names read from a file or photo. Nothing here is saved. */
export interface SourceChoices {
  sourceIdsByName: ReadonlyMap<string, string>;
  newSources: readonly Source[];
}

export const NO_SOURCE_CHOICES: SourceChoices = { sourceIdsByName: new Map(), newSources: [] };

export type SourceLink =
  | { name: string; status: 'unknown'; source?: undefined }
  | { name: string; status: 'sameName' | 'guessed' | 'linked' | 'new'; source: Source };

/** Resolves `name` by the user's choice, then by equal name, `suggestedId` and similar name. */
export function resolveSourceLink(
  name: string,
  ledger: Ledger,
  choices: SourceChoices,
  suggestedId = '',
): SourceLink {
  const chosenId = choices.sourceIdsByName.get(name) ?? '';
  const linked = ledger.sources.get(chosenId);
  if (linked) {
    return { name, status: 'linked', source: linked };
  }
  const created = choices.newSources.find(({ id }) => id === chosenId);
  if (created) {
    return { name, status: 'new', source: created };
  }
  const sameName = findSourceByName(ledger, name);
  if (sameName) {
    return { name, status: 'sameName', source: sameName };
  }
  const guessed =
    ledger.sources.get(suggestedId) ?? guessSource(name, [...ledger.sources.values()]);
  return guessed ? { name, status: 'guessed', source: guessed } : { name, status: 'unknown' };
}

export function linkSourceName(
  choices: SourceChoices,
  name: string,
  sourceId: string,
): SourceChoices {
  return { ...choices, sourceIdsByName: new Map(choices.sourceIdsByName).set(name, sourceId) };
}

/**
 * Links each key of `sourceNames` to a new source named by its value. Spellings of one name share
 * a source, and a saved source that has the name is used instead of a second one.
 */
export function addNewSources(
  choices: SourceChoices,
  sourceNames: ReadonlyMap<string, string>,
  ledger: Ledger,
): SourceChoices {
  const sourceIdsByName = new Map(choices.sourceIdsByName);
  sourceNames.forEach((_, name) => sourceIdsByName.delete(name));
  const linkedIds = new Set(sourceIdsByName.values());
  const newSources = new Map(
    choices.newSources
      .filter(({ id }) => linkedIds.has(id))
      .map(source => [getSourceNameKey(source.name), source]),
  );
  for (const [name, sourceName] of sourceNames) {
    const key = getSourceNameKey(sourceName);
    let source = findSourceByName(ledger, sourceName) ?? newSources.get(key);
    if (!source) {
      source = createSource(createUuid(), sourceName.slice(0, MAX_NAME_LENGTH), [
        ...ledger.sources.values(),
        ...newSources.values(),
      ]);
      newSources.set(key, source);
    }
    sourceIdsByName.set(name, source.id);
  }
  return { sourceIdsByName, newSources: [...newSources.values()] };
}
