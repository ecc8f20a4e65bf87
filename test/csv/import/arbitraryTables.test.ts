import fc from 'fast-check';
import Papa from 'papaparse';
import { parseBackupContent } from '../../../src/backup/parseBackupContent';
import { ImportFileError } from '../../../src/csv/import/importProblems';
import { EXPORT_HEADINGS } from '../../../src/csv/recordColumns';
import { toHouseholdTables } from '../../../src/domain/household/household';
import {
  commitEdit,
  undoLastEdit,
} from '../../../src/store/household/commitEdit';
import { createTestStore } from '../../support/createTestStore';
import { createHoldingTables, HOLDING_ID } from '../../support/holdingFixtures';
import { importCsv } from '../csvHelpers';

const dateCell = fc.constantFrom(
  ...['2026-01-31', '2026-06-30', '2026-12-31', '01/02/2026', '13/02/2026'],
  ...['Mar 2026', '2026-02-30', '2099-01-01', '2025'],
);
const numberCell = fc.oneof(
  fc.constantFrom('0', '10', '25', '1.234', '1,5', '(30)', '9999999999999'),
  fc.integer({ min: -50, max: 5000 }).map(String),
);
const wordCell = fc.constantFrom(
  ...['Fund', 'Broker', 'Mortgage', 'Total', 'A', 'B', '__proto__', HOLDING_ID],
  ...['value', 'contribution', 'withdrawal', 'person', 'yes', 'units', 'loan'],
);
const anyCell = fc.oneof(
  dateCell,
  numberCell,
  wordCell,
  fc.constant(''),
  fc.string({ unit: 'grapheme', maxLength: 70 }),
);
const heading = fc.oneof(
  fc.constantFrom(...Object.values(EXPORT_HEADINGS), 'Contribution', 'Type'),
  wordCell,
);

function mostly(cell) {
  return fc.oneof({ weight: 9, arbitrary: cell }, anyCell);
}

/** A header of `leading` and random headings, over mostly fitting cells. */
function createTableArbitrary(leading, leadingCells) {
  return fc.array(heading, { maxLength: 8 }).chain(headings => {
    const cells = [...leadingCells.map(mostly), ...headings.map(() => anyCell)];
    return fc
      .array(fc.tuple(...cells), { minLength: 1, maxLength: 8 })
      .map(rows => [[...leading, ...headings], ...rows]);
  });
}

const fileArbitrary = fc
  .tuple(
    fc.oneof(
      fc.array(fc.array(anyCell, { maxLength: 6 }), { maxLength: 8 }),
      createTableArbitrary(['Date', 'Fund'], [dateCell, numberCell]),
      createTableArbitrary(
        ['Account', 'Jan 2026', 'Feb 2026'],
        [wordCell, numberCell, numberCell],
      ),
      createTableArbitrary(
        ['Date', 'Holding', 'Owner', 'Value', 'Contribution'],
        [dateCell, wordCell, wordCell, numberCell, numberCell],
      ),
      createTableArbitrary(
        ['Date', 'Holding', 'Units', 'Price'],
        [dateCell, wordCell, numberCell, numberCell],
      ),
    ),
    fc.constantFrom(',', ';', '\t'),
  )
  .map(([rows, delimiter]) => Papa.unparse(rows, { delimiter }));

/** Resolves to undefined when the file is refused with a message. */
async function importUnlessRefused(content, options = {}) {
  try {
    return await importCsv(content, options);
  } catch (error) {
    if (error instanceof ImportFileError) {
      return undefined;
    }
    throw error;
  }
}

test('any table is refused or gives restorable rows and the previewed total', async () => {
  await fc.assert(
    fc.asyncProperty(fileArbitrary, async content => {
      const result = await importUnlessRefused(content);
      fc.pre(result !== undefined);

      const backupContent = JSON.stringify({
        schemaVersion: 1,
        settings: { baseCurrency: 'USD' },
        ...toHouseholdTables(result.household),
      });
      await expect(
        parseBackupContent(backupContent, () => {}),
      ).resolves.toBeDefined();
      expect(result.summary.total).toBe(result.plan.summary.total);
    }),
    { numRuns: 300 },
  );
});

test('importing any table twice adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fileArbitrary, async content => {
      const first = await importUnlessRefused(content);
      fc.pre(first !== undefined);

      const second = await importCsv(content, { household: first.household });

      expect(second.household).toEqual(first.household);
    }),
    { numRuns: 300 },
  );
});

test('any table is saved whole in SQLite, and Undo removes all of it', async () => {
  const { store, readTables } = await createTestStore({
    tables: createHoldingTables({ valuations: { '2026-06-30': ['10', '25'] } }),
  });
  const { household } = store.getState();
  const tablesBefore = await readTables();

  await fc.assert(
    fc.asyncProperty(fileArbitrary, async content => {
      const result = await importUnlessRefused(content, { household });
      fc.pre(result !== undefined);

      const isSaved = await store.dispatch(
        commitEdit(() => result.plan.changes, {
          message: 'Imported',
          canUndo: true,
        }),
      );
      const { valuations } = await readTables();
      await store.dispatch(undoLastEdit());

      expect(isSaved).toBe(true);
      expect(new Set(valuations)).toEqual(
        new Set(toHouseholdTables(result.household).valuations),
      );
      expect(await readTables()).toEqual(tablesBefore);
    }),
  );
});
