import Papa from 'papaparse';
import { createTemplateFile } from '../../../src/csv/export/createTemplateFile';
import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import { TODAY } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { REGIONS } from '../../support/regions';
import { exportCsv, importCsv } from '../csvHelpers';

function createHousehold(options = {}) {
  return buildHousehold(
    createHoldingTables({
      valuations: { '2026-03-01': ['1.5', '1000.25'] },
      cashFlows: { '2026-04-01': '-20.5' },
      ...options,
    }),
  );
}

function parseRows(content, delimiter = ',') {
  return Papa.parse(content, { delimiter, header: true, skipEmptyLines: true })
    .data;
}

test('writes one row per valuation and cash flow', async () => {
  const rows = parseRows(await exportCsv(createHousehold()));

  expect(rows).toMatchObject([
    {
      'Record type': 'value',
      Date: '2026-03-01',
      Account: 'Broker',
      Holding: 'Fund',
      Units: '1.5',
      Price: '1000.25',
      Value: '1500.38',
    },
    {
      'Record type': 'contribution',
      Amount: '1500.38',
      'Initial contribution': 'yes',
    },
    { 'Record type': 'withdrawal', Date: '2026-04-01', Amount: '-20.50' },
  ]);
});

test('starts with a byte order mark', async () => {
  expect(await exportCsv(createHousehold())).toMatch(/^\uFEFFRecord type,/);
});

test('uses semicolons and decimal commas in Germany', async () => {
  const content = await exportCsv(createHousehold(), REGIONS['de-DE']);

  expect(parseRows(content, ';')[0]).toMatchObject({
    Units: '1,5',
    Value: '1500,38',
  });
});

test.each(['=SUM(A1)', '+1', '-1', '@name', '\tx', '\rx'])(
  'keeps the name %j as text',
  async name => {
    const content = await exportCsv(createHousehold({ holding: { name } }));

    expect(parseRows(content)[0].Holding).toBe(`'${name}`);
  },
);

test.each(['en-US', 'de-DE'])(
  'the template for %s imports without a problem',
  async regionName => {
    const { content } = createTemplateFile(REGIONS[regionName], TODAY);

    const { plan } = await importCsv(content);

    expect(plan.problems).toEqual([]);
    expect(plan.summary).toMatchObject({ holdingCount: 3, valuationCount: 9 });
  },
);
