import { moneySchema } from '@/lib/form-schemas';
import { parseNumber, toMoneyInput, toNumberInput } from '@/lib/numbers';

describe('parseNumber', () => {
  it.each([
    { text: '1,000', maxDecimals: 2, withDecimalPoint: 1000, withDecimalComma: null },
    { text: '1,000', maxDecimals: 0, withDecimalPoint: 1000, withDecimalComma: null },
    { text: '1.000', maxDecimals: 2, withDecimalPoint: null, withDecimalComma: 1000 },
    { text: '$12.50', maxDecimals: 2, withDecimalPoint: 12.5, withDecimalComma: null },
    { text: '12,50', maxDecimals: 2, withDecimalPoint: null, withDecimalComma: 12.5 },
    { text: ' 12,50 € ', maxDecimals: 2, withDecimalPoint: null, withDecimalComma: 12.5 },
    { text: '1,234.56', maxDecimals: 2, withDecimalPoint: 1234.56, withDecimalComma: null },
    { text: '1.234,56', maxDecimals: 2, withDecimalPoint: null, withDecimalComma: 1234.56 },
    { text: '1\u202f000', maxDecimals: 2, withDecimalPoint: 1000, withDecimalComma: 1000 },
    { text: '.5', maxDecimals: 2, withDecimalPoint: 0.5, withDecimalComma: null },
    { text: '0,125', maxDecimals: 3, withDecimalPoint: null, withDecimalComma: 0.125 },
    { text: '8.875', maxDecimals: 3, withDecimalPoint: 8.875, withDecimalComma: null },
  ])(
    'reads "$text" with $maxDecimals decimals as $withDecimalPoint or, with a decimal comma, $withDecimalComma',
    ({ text, maxDecimals, withDecimalPoint, withDecimalComma }) => {
      expect(parseNumber(text, maxDecimals, '.')).toBe(withDecimalPoint);
      expect(parseNumber(text, maxDecimals, ',')).toBe(withDecimalComma);
    },
  );

  it.each([
    '',
    '$',
    '.',
    ',',
    '-5',
    '1e3',
    '0x10',
    '12 50',
    '1/2',
    '5k',
    '1,2,3',
    '1.2.3',
    '9007199254740993',
  ])('returns null for "%s" with either separator', (text) => {
    expect([parseNumber(text, 2, '.'), parseNumber(text, 2, ',')]).toEqual([null, null]);
  });

  it.each([0, 0.001, 2.125, 1000, 10_000_000])('reads back the field text for %d', (value) => {
    expect(parseNumber(toNumberInput(value), 3)).toBe(value);
  });
});

describe('moneySchema', () => {
  it('yields the exact cents of every amount up to 100.00', () => {
    const amounts = Array.from({ length: 10_001 }, (_, cents) => cents);

    expect(amounts.map((cents) => moneySchema.parse(toMoneyInput(cents)))).toEqual(amounts);
  });

  it('quotes the text that it refuses', () => {
    expect(moneySchema.safeParse('12,50').error?.issues).toMatchObject([
      { message: 'We cannot read “12,50”. Write it like 12.75' },
    ]);
  });
});
