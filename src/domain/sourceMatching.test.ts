import { buildSource } from '../../test/builders';
import { getSourceNameKey, guessSource } from './sourceMatching';

const sources = [
  'Hospital Santa Clara',
  'Santa Casa',
  'UPA Norte',
  'UPA Norte II',
  'Hospital São Lucas',
  'Clínica São Lucas',
  'Hospital Municipal da Conceição',
].map(name => buildSource({ id: name, name }));

describe('guessSource', () => {
  it.each([
    ['HOSP. STA. CLARA', 'Hospital Santa Clara'],
    ['Santa Clara - UTI adulto', 'Hospital Santa Clara'],
    ['HSC', 'Hospital Santa Clara'],
    ['H. Munic. Conceiçao', 'Hospital Municipal da Conceição'],
    ['Hospita1 Municipal Conceiqão', 'Hospital Municipal da Conceição'],
    ['upa norte ii', 'UPA Norte II'],
    ['Clin. S. Lucas', 'Clínica São Lucas'],
  ])('reads %s as %s', (name, expected) => {
    expect(guessSource(name, sources)?.name).toBe(expected);
  });

  it.each(['', 'Hospital', 'Santa Cruz', 'UPA Sul', 'UPA Norte III', 'Clínica Santa Clara'])(
    'has no guess for "%s"',
    name => {
      expect(guessSource(name, sources)).toBeUndefined();
    },
  );

  it('has no guess when two sources match equally', () => {
    expect(guessSource('São Lucas', sources)).toBeUndefined();
  });
});

describe('getSourceNameKey', () => {
  it('is equal for an abbreviated name', () => {
    expect(getSourceNameKey('HOSP. STA. CLARA')).toBe(getSourceNameKey('Hospital Santa Clara'));
  });
});
