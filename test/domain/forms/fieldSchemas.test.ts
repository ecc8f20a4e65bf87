import fc from 'fast-check';
import { createAmountFormatters } from '../../../src/domain/formatting/amountFormatters';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createRecordDateSchema,
  createRequiredTextSchema,
  readNumberField,
} from '../../../src/domain/forms/fieldSchemas';
import { ExactDecimal, fromCents } from '../../../src/domain/numbers/money';
import { REGIONS } from '../../support/regions';

const separators = REGIONS['en-US'];
const regionArbitrary = fc.constantFrom(...Object.values(REGIONS));

function getMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('readNumberField', () => {
  test.each([
    ['en-US', '$2,450.75', '2450.75'],
    ['en-US', '1,234', '1234'],
    ['en-US', '1,5', '1.5'],
    ['en-US', '0,125', '0.125'],
    ['en-US', '.5', '0.5'],
    ['en-US', '12.', '12'],
    ['de-DE', '10.000', '10000'],
    ['de-DE', '25,50', '25.5'],
    ['de-DE', '25.50', '25.5'],
    ['de-DE', '0.125', '0.125'],
    ['de-CH', 'CHF 1’234.50', '1234.5'],
    ['de-CH', "1'234.50", '1234.5'],
    ['fr-FR', '1 234,50 €', '1234.5'],
    ['en-IN', '1,00,000', '100000'],
    ['en-NL', '3,5', '3.5'],
    ['ja-JP', '￥１２，３４５', '12345'],
  ])('in %s reads %s as %s', (locale, text, expected) => {
    expect(readNumberField(text, 'price', REGIONS[locale])).toEqual({
      value: expected,
    });
  });

  test.each(['12,34,5', '1e5', 'abc', '1.2.3', '.', '5-'])(
    'refuses %s in every region',
    text => {
      for (const region of Object.values(REGIONS)) {
        expect(readNumberField(text, 'price', region).error).toMatch(
          /^Enter a number, such as/,
        );
      }
    },
  );

  test.each([
    ['money', '1.234', 'Use at most 2 decimal places.'],
    ['units', '1.1234567', 'Use at most 6 decimal places.'],
    ['price', '1.123456789', 'Use at most 8 decimal places.'],
    ['money', '10000000000000', 'Enter a number below 10 trillion.'],
    ['money', '-5', 'Enter it without a minus sign.'],
  ])('refuses the %s %s', (kind, text, error) => {
    expect(readNumberField(text, kind, separators)).toEqual({ error });
  });

  test('reads back the money that a field shows', () => {
    fc.assert(
      fc.property(
        regionArbitrary,
        fc.bigInt(0n, 10n ** 15n - 1n).map(fromCents),
        (region, amount) => {
          const text = createAmountFormatters(
            region,
            'EUR',
            false,
          ).formatFieldNumber(amount, 'money');

          expect(readNumberField(text, 'money', region).value).toBe(amount);
        },
      ),
    );
  });

  test('reads back the units that a field shows', () => {
    fc.assert(
      fc.property(
        regionArbitrary,
        fc.nat(),
        fc.nat(6),
        (region, digits, placeCount) => {
          const units = new ExactDecimal(digits)
            .dividedBy(10 ** placeCount)
            .toFixed();
          const text = createAmountFormatters(
            region,
            'EUR',
            false,
          ).formatFieldNumber(units, 'units');

          expect(readNumberField(text, 'units', region).value).toBe(units);
        },
      ),
    );
  });
});

test('an empty required number gives its required message', () => {
  const schema = createNumberSchema({
    kind: 'money',
    separators,
    requiredMessage: 'Enter a value.',
  });

  expect(getMessage(schema, ' ')).toBe('Enter a value.');
});

test('an empty optional number becomes null', () => {
  expect(
    createOptionalNumberSchema({ kind: 'money', separators }).parse(''),
  ).toBeNull();
});

test('isAboveZero refuses 0', () => {
  const schema = createOptionalNumberSchema({
    kind: 'money',
    separators,
    isAboveZero: true,
  });

  expect(getMessage(schema, '0.00')).toBe('Enter a number above 0.');
});

test('required text of only spaces gives its required message', () => {
  expect(getMessage(createRequiredTextSchema(5, 'Enter a name.'), '  ')).toBe(
    'Enter a name.',
  );
});

test('text past its limit names the limit', () => {
  expect(getMessage(createOptionalTextSchema(5), 'abcdef')).toBe(
    'Use at most 5 characters.',
  );
});

test.each([
  ['2027-01-12', 'Choose today or an earlier date.'],
  ['1949-12-31', 'Choose a date from 1950 on.'],
  [null, 'Choose a date.'],
])('a record date of %s is refused', (date, expected) => {
  expect(getMessage(createRecordDateSchema('2027-01-11'), date)).toBe(expected);
});
