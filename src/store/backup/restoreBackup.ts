import { countRows, type BackupContent } from '../../backup/backupContent';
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
import { scaleProgress, type ProgressListener } from '../../services/progress';
import { householdLoaded } from '../household/householdSlice';
import { selectSettings } from '../selectors';
import type { AppThunk, RootState } from '../types';
import {
  getBackupContent,
  selectIsDatabaseUnreadable,
} from './backupSelectors';
import { discardUndoCopy, refreshUndoCopies } from './undoCopies';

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
            scaleProgress(onProgress, 0.3, 0.4),
          );
          await writeUndoCopy(services.databases, now, chunks);
        }
        const settings = createRestoredSettings(getState(), content, now);
        await copyFromStagingDatabase(
          connection,
          stagingPath,
          settings,
          scaleProgress(onProgress, 0.4, 0.95),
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
        scaleProgress(onProgress, 0, 0.3),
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
