import { decryptBackupFile } from '../../../src/backup/backupFile';
import { createExportFile } from '../../../src/csv/export/createExportFile';
import { createImportPreview } from '../../../src/csv/import/importPreview';
import { applyChangeSet } from '../../../src/domain/household/applyChangeSet';
import {
  EMPTY_HOUSEHOLD,
  toHouseholdTables,
} from '../../../src/domain/household/household';
import { getLocaleTag } from '../../../src/domain/regionSettings';
import { selectUndoTimestamps } from '../../../src/store/backup/backupSelectors';
import { restoreBackup } from '../../../src/store/backup/restoreBackup';
import { pickBackup } from '../../../src/store/backup/restoreSources';
import { shareBackupFile } from '../../../src/store/backup/shareBackupFile';
import {
  discardUndoCopy,
  openUndoCopy,
} from '../../../src/store/backup/undoCopies';
import { createEditContext } from '../../../src/store/createEditContext';
import { selectSummary } from '../../../src/store/figures/figureSelectors';
import { commitEdit } from '../../../src/store/household/commitEdit';
import { PERSON_COLORS } from '../../../src/styles/theme';
import { calculateSummary } from '../naive/figures';
import { listPositions } from '../naive/positions';
import { allowAlways, allowIf, type ModelActions } from './ModelAction';

/** A fixed key saves a scrypt run per action. The backup tests cover scrypt. */
const BACKUP_KEY = {
  key: Buffer.alloc(32, 1).toString('base64'),
  salt: Buffer.alloc(16, 2).toString('base64'),
};
const MAX_HOLDING_COUNT_BEFORE_IMPORT = 10;

function ignoreProgress() {}

function canImport({ household }) {
  return household.holdings.length <= MAX_HOLDING_COUNT_BEFORE_IMPORT;
}

async function previewImport({ services }, household, { fileName, content }) {
  services.files.queueFile(fileName, content);
  const preview = await createImportPreview(await services.files.pickFile(), {
    ...createEditContext(services),
    household,
    localeTag: getLocaleTag(services.region),
    personColors: PERSON_COLORS.map(({ value }) => value),
  });
  return preview.plan;
}

async function importFile(device, file) {
  const { changes, summary } = await previewImport(
    device,
    device.household,
    file,
  );
  const outcome = await device.save(
    commitEdit(() => changes, {
      message: 'Imported',
      canUndo: true,
      isDestructive: true,
    }),
  );
  if (outcome === 'completed') {
    expect(selectSummary(device.state, {}).total).toBe(summary.total);
  }
  return outcome;
}

/** An export must carry the household to another phone. */
async function expectExportToReproduceFigures(device, file) {
  const { changes } = await previewImport(device, EMPTY_HOUSEHOLD, file);
  const imported = toHouseholdTables(applyChangeSet(EMPTY_HOUSEHOLD, changes));
  const summarize = tables =>
    calculateSummary(
      listPositions(tables, undefined, device.today),
      device.today,
    );
  expect(summarize(imported)).toEqual(summarize(device.content.tables));
}

/** A spreadsheet of plain values, whose names often match stored holdings. */
function generateSpreadsheet({ today }, random) {
  const names = random.pickItem([['Fund'], ['Savings', 'Pension']]);
  const dates = new Set([
    today,
    ...[1, 2, 3].map(() => random.getRecordDate(today)),
  ]);
  const rows = [...dates].map(date => [
    date,
    ...names.map(() => random.getInteger(0, 20_000)),
  ]);
  const content = [['Date', ...names], ...rows].join('\n');
  return { fileName: 'values.csv', content };
}

/** `readContent` is part of the action, so its failure is the action's too. */
async function restore(device, readContent, expectedContent) {
  const replacedContent = device.content;
  const previousTimestamps = selectUndoTimestamps(device.state);
  try {
    await device.dispatch(restoreBackup(await readContent(), ignoreProgress));
  } catch (error) {
    if (!String(error).includes('(injected)')) {
      throw error;
    }
    return 'failed';
  }
  selectUndoTimestamps(device.state)
    .filter(timestamp => !previousTimestamps.includes(timestamp))
    .forEach(timestamp =>
      device.replacedContents.set(timestamp, replacedContent),
    );
  expect(device.content).toEqual(expectedContent);
  return 'completed';
}

export const FILE_ACTIONS: ModelActions = {
  exportCsv: {
    weight: 1,
    listTargets: ({ household }) => allowIf(household.holdings.length > 0),
    async perform(device) {
      const file = await createExportFile(device.household, {
        region: device.services.region,
        baseCurrency: device.content.baseCurrency,
        today: device.today,
      });
      await expectExportToReproduceFigures(device, file);
      device.csvFiles.push(file);
      return 'completed';
    },
  },

  importEarlierExport: {
    weight: 1.5,
    listTargets: device => (canImport(device) ? device.csvFiles : []),
    perform: (device, _, file) => importFile(device, file),
  },

  importSpreadsheet: {
    weight: 1,
    listTargets: device => allowIf(canImport(device)),
    perform: (device, random) =>
      importFile(device, generateSpreadsheet(device, random)),
  },

  saveBackupFile: {
    weight: 1,
    listTargets: allowAlways,
    async perform(device) {
      await device.dispatch(shareBackupFile(BACKUP_KEY, ignoreProgress));
      const file = device.services.files.sharedFiles.at(-1);
      device.backups.push({ file, content: device.content });
      return 'completed';
    },
  },

  restoreBackupFile: {
    weight: 0.7,
    listTargets: ({ backups }) => backups,
    async perform(device, _, { file, content }) {
      const { crypto, files } = device.services;
      files.queueFile(file.fileName, file.content);
      const backup = await device.dispatch(pickBackup());
      return restore(
        device,
        () =>
          decryptBackupFile(crypto, backup.file, BACKUP_KEY, ignoreProgress),
        content,
      );
    },
  },

  undoRestore: {
    weight: 1,
    listTargets: ({ state }) => selectUndoTimestamps(state),
    async perform(device, _, timestamp) {
      const outcome = await restore(
        device,
        () => device.dispatch(openUndoCopy(timestamp, ignoreProgress)),
        device.replacedContents.get(timestamp),
      );
      if (outcome === 'completed') {
        await device.dispatch(discardUndoCopy(timestamp));
      }
      return outcome;
    },
  },
};
