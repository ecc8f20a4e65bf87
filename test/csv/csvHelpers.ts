import fs from 'node:fs';
import path from 'node:path';
import { createExportFile } from '../../src/csv/export/createExportFile';
import {
  applyHoldingDraft,
  createImportPreview,
  reviseImportPreview,
} from '../../src/csv/import/importPreview';
import { listHoldingFigures } from '../../src/domain/figures/holdingFigures';
import { calculateSummary } from '../../src/domain/figures/summary';
import { applyChangeSet } from '../../src/domain/household/applyChangeSet';
import {
  EMPTY_HOUSEHOLD,
  getHistory,
} from '../../src/domain/household/household';
import { createEditContext, TODAY } from '../support/factories';
import { REGIONS } from '../support/regions';

export function readImportFixture(fileName: string) {
  return fs.readFileSync(path.join(__dirname, '../fixtures/import', fileName));
}

function listValuesByHolding(household) {
  return Object.fromEntries(
    household.holdings.map(({ id, name }) => [
      name,
      Object.fromEntries(
        getHistory(household, id).valuations.map(row => [row.date, row.value]),
      ),
    ]),
  );
}

function describeImport(preview, context) {
  const household = applyChangeSet(context.household, preview.plan.changes);
  const revise = async decisions =>
    describeImport(
      await reviseImportPreview(preview, { ...preview, ...decisions }, context),
      context,
    );
  return {
    ...preview,
    household,
    values: listValuesByHolding(household),
    /** `[date, amount, note]` of every cash flow. */
    cashFlows: household.holdings
      .flatMap(({ id }) => getHistory(household, id).cashFlows)
      .map(({ date, amount, note }) => [date, amount, note]),
    problems: preview.plan.problems.map(({ line, code }) => [line, code]),
    summary: calculateSummary(listHoldingFigures(household, TODAY)),
    answer: answers => revise({ answers }),
    /** Changes the choice for the file's first holding. */
    choose({ accountType = undefined, ...patch }) {
      const [{ parsed, choice }] = preview.plan.holdings;
      const draft = { choice: { ...choice, ...patch }, accountType };
      return revise({
        mapping: applyHoldingDraft(preview.mapping, parsed, draft),
      });
    },
  };
}

/** Previews `content`, and describes the household that importing gives. */
export async function importCsv(
  content: string | Uint8Array,
  {
    household = EMPTY_HOUSEHOLD,
    localeTag = 'en-US',
    fileName = 'values.csv',
  } = {},
) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const context = createEditContext({
    household,
    localeTag,
    personColors: ['#B9B3FA', '#72E1F5'],
  });
  const file = {
    fileName,
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
  return describeImport(await createImportPreview(file, context), context);
}

export async function exportCsv(household, region = REGIONS['en-US']) {
  const file = await createExportFile(household, {
    region,
    baseCurrency: 'USD',
    today: TODAY,
  });
  return file.content;
}

export function joinLines(...lines: string[]) {
  return lines.join('\n');
}
