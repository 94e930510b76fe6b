import { formatTaxId, isValidCnpj, isValidCpf, isValidTaxId, normalizeTaxId } from './taxId';

test.each([
  ['529.982.247-25', true],
  ['012.345.678-90', true],
  ['529.982.247-24', false],
  ['111.111.111-11', false],
  ['11.222.333/0001-81', false],
])('isValidCpf(%s) is %s', (text, expected) => {
  expect(isValidCpf(text)).toBe(expected);
});

test.each([
  ['12.ABC.345/01DE-35', true],
  ['12abc34501de35', true],
  ['11.222.333/0001-81', true],
  ['12.ABC.345/01DE-00', false],
  ['00.000.000/0000-00', false],
])('isValidCnpj(%s) is %s', (text, expected) => {
  expect(isValidCnpj(text)).toBe(expected);
});

test.each(['012.345.678-90', '12.ABC.345/01DE-35'])(
  '%s is formatted from its stored form',
  text => {
    const storedForm = normalizeTaxId(text);
    expect(isValidTaxId(storedForm)).toBe(true);
    expect(formatTaxId(storedForm)).toBe(text);
  },
);
