import {
  countRows,
  type BackupContent,
  type ProgressListener,
} from '../../backup/backupContent';
import { serializeBackupContent } from '../../backup/serializeBackupContent';
import {
  buildStagingDatabase,
  copyFromStagingDatabase,
  deleteStagingDatabase,
  promoteStagingDatabase,
} from '../../database/stagingDatabase';
import { writeUndoCopy } from '../../database/undoCopyRepository';
import { buildHousehold } from '../../domain/household/applyChangeSet';
import {
  advanceRevision,
  type Settings,
} from '../../domain/household/settings';
import { householdLoaded } from '../household/householdSlice';
import { selectSettings } from '../selectors';
import type { AppThunk, RootState } from '../types';
import {
  getBackupContent,
  selectIsDatabaseUnreadable,
} from './backupSelectors';
import { discardUndoCopy, refreshUndoCopies } from './undoCopies';

/** The range of the overall progress that each phase covers. */
const PHASE_RANGES = {
  staging: [0, 0.3],
  undoCopy: [0.3, 0.4],
  swap: [0.4, 0.95],
} as const;

function createPhaseListener(
  phase: keyof typeof PHASE_RANGES,
  onProgress: ProgressListener,
): ProgressListener {
  const [start, end] = PHASE_RANGES[phase];
  return fraction => onProgress(start + fraction * (end - start));
}

function createRestoredSettings(
  state: RootState,
  { baseCurrency }: BackupContent,
  now: string,
): Settings {
  const settings = selectSettings(state);
  const startedAt = settings.startedAt ?? now;
  return advanceRevision({ ...settings, baseCurrency, startedAt }, now, true);
}

/** Keeps an undo copy, then swaps the rows in one transaction. */
function replaceMainData(
  content: BackupContent,
  stagingPath: string,
  now: string,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, getState, { database, services }) => {
    const household = buildHousehold(content.tables);
    try {
      await database.run(async connection => {
        const replaced = getBackupContent(getState());
        if (countRows(replaced.tables) > 0) {
          const chunks = await serializeBackupContent(
            replaced,
            createPhaseListener('undoCopy', onProgress),
          );
          await writeUndoCopy(services.databases, now, chunks);
        }
        const settings = createRestoredSettings(getState(), content, now);
        await copyFromStagingDatabase(
          connection,
          stagingPath,
          settings,
          createPhaseListener('swap', onProgress),
        );
        dispatch(householdLoaded({ household, settings }));
      });
    } catch (error) {
      await dispatch(discardUndoCopy(now));
      throw error;
    }
  };
}

/** Replaces the household with `content`, or rejects and changes nothing. */
export function restoreBackup(
  content: BackupContent,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, getState, { database, services }) => {
    const now = services.clock.getNow().toISOString();
    const settings = createRestoredSettings(getState(), content, now);
    try {
      const stagingPath = await buildStagingDatabase(
        services.databases,
        content.tables,
        settings,
        createPhaseListener('staging', onProgress),
      );
      if (selectIsDatabaseUnreadable(getState())) {
        await database.close(() => promoteStagingDatabase(services.databases));
        const household = buildHousehold(content.tables);
        dispatch(householdLoaded({ household, settings }));
      } else {
        await dispatch(replaceMainData(content, stagingPath, now, onProgress));
      }
    } finally {
      // A file that remains is deleted at the next launch.
      await deleteStagingDatabase(services.databases).catch(() => undefined);
    }
    await dispatch(refreshUndoCopies());
  };
}
