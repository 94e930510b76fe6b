import { buildSource } from '../../test/builders';
import { createLedger } from './ledger';
import { addNewSources, linkSourceName, NO_SOURCE_CHOICES, resolveSourceLink } from './sourceLinks';

const santaClara = buildSource({ id: 'santa-clara', name: 'Hospital Santa Clara' });
const aurora = buildSource({ id: 'aurora', name: 'Clínica Aurora' });
const ledger = createLedger([santaClara, aurora], []);

function createSources(sourceNames: Record<string, string>, choices = NO_SOURCE_CHOICES) {
  return addNewSources(choices, new Map(Object.entries(sourceNames)), ledger);
}

describe('resolveSourceLink', () => {
  it.each([
    ['CLINICA AURORA', 'sameName', aurora],
    ['Hosp. Sta. Clara', 'guessed', santaClara],
    ['UPA Norte', 'unknown', undefined],
  ])('resolves %s as %s', (name, status, source) => {
    expect(resolveSourceLink(name, ledger, NO_SOURCE_CHOICES)).toEqual({ name, status, source });
  });

  it("prefers the user's choice to a guess", () => {
    const choices = linkSourceName(NO_SOURCE_CHOICES, 'Sta. Clara', aurora.id);

    expect(resolveSourceLink('Sta. Clara', ledger, choices).source).toBe(aurora);
  });

  it('takes a suggested source as a guess', () => {
    const link = resolveSourceLink('Consultório', ledger, NO_SOURCE_CHOICES, aurora.id);

    expect(link).toMatchObject({ status: 'guessed', source: aurora });
  });

  it('is unknown again when the linked source is deleted', () => {
    const choices = linkSourceName(NO_SOURCE_CHOICES, 'Consultório', 'deleted');

    expect(resolveSourceLink('Consultório', ledger, choices).status).toBe('unknown');
  });
});

describe('addNewSources', () => {
  it('creates one source for the spellings of a name', () => {
    const choices = createSources({ a: 'Hospital São José', b: 'HOSP. S. JOSE', c: 'UPA' });

    expect(choices.newSources.map(source => source.name)).toEqual(['Hospital São José', 'UPA']);
  });

  it('gives new sources different colours', () => {
    const [first, second] = createSources({ a: 'UPA Norte', b: 'UPA Sul' }).newSources;

    expect(first.color).not.toBe(second.color);
  });

  it('links to a saved source that has the name', () => {
    const choices = createSources({ Consultório: 'clinica aurora' });

    expect(resolveSourceLink('Consultório', ledger, choices).source).toBe(aurora);
  });

  it('replaces the new source of a name that is created again', () => {
    const choices = createSources({ a: 'Hospital São José' }, createSources({ a: 'H. S. JOSE' }));

    expect(choices.newSources.map(source => source.name)).toEqual(['Hospital São José']);
  });
});
