import { z } from 'zod';
import {
  generateSample,
  SAMPLE_NAMES,
} from '../../../dev/samples/generateSample';
import {
  accountSchema,
  cashFlowSchema,
  holdingSchema,
  personSchema,
  savedViewSchema,
  valuationSchema,
} from '../../../src/domain/household/entities';
import { TODAY } from '../../support/factories';

const tablesSchema = z.object({
  people: z.array(personSchema),
  accounts: z.array(accountSchema),
  holdings: z.array(holdingSchema),
  valuations: z.array(valuationSchema),
  cashFlows: z.array(cashFlowSchema),
  views: z.array(savedViewSchema),
});

describe.each(SAMPLE_NAMES)('the %s sample', name => {
  const tables = generateSample(name, TODAY);

  test('passes the entity schemas', () => {
    expect(tablesSchema.safeParse(tables).error).toBeUndefined();
  });

  test('has unique ids', () => {
    const ids = Object.values(tables).flatMap(rows => rows.map(row => row.id));

    expect(new Set(ids).size).toBe(ids.length);
  });

  test('has no future record', () => {
    const records = [...tables.valuations, ...tables.cashFlows];

    expect(records.filter(record => record.date > TODAY)).toEqual([]);
  });
});

test.each([
  ['typical', 40, '2017-01-31'],
  ['large', 200, '2007-01-31'],
])('the %s sample has %i holdings from %s', (name, holdingCount, firstDate) => {
  const { holdings, valuations } = generateSample(name, TODAY);

  expect(holdings).toHaveLength(holdingCount);
  expect(valuations[0].date).toBe(firstDate);
});

test('a sample is the same on every run', () => {
  expect(generateSample('typical', TODAY)).toEqual(
    generateSample('typical', TODAY),
  );
});
