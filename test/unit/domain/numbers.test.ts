import { parseNumber } from '@/domain/numbers';

it.each([
  ['12', 12],
  ['12.5', 12.5],
  ['12,5', 12.5],
  [',5', 0.5],
  ['12.', 12],
  [' 7 ', 7],
  ['0,125', 0.125],
  ['1 250', 1250],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['-3', -3],
])('parses "%s" as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ status: 'valid', value });
});

it.each(['1,250', '1.250', '12,500'])('reports "%s" as ambiguous', (text) => {
  expect(parseNumber(text).status).toBe('ambiguous');
});

it.each(['', '.', 'abc', '1e3', '0x10', '1,2,3', '12 kg', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseNumber(text)).toEqual({ status: 'invalid' });
});
