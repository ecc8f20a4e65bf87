import { subDays } from 'date-fns/subDays';
import type { BackupContent } from '../../backup/backupContent';
import { parseBackupContent } from '../../backup/parseBackupContent';
import {
  deleteUndoCopy,
  pruneUndoCopies,
  readUndoCopy,
} from '../../database/undoCopyRepository';
import type { ProgressListener } from '../../services/progress';
import type { AppThunk } from '../types';
import { undoCopiesListed } from './backupSlice';

export const UNDO_RETENTION_DAY_COUNT = 30;

/** Deletes the expired undo copies, and lists the others in the store. */
export function refreshUndoCopies(): AppThunk {
  return async (dispatch, _, { database, services }) => {
    const cutoff = subDays(services.clock.getNow(), UNDO_RETENTION_DAY_COUNT);
    await database
      .run(async () => {
        const timestamps = await pruneUndoCopies(
          services.databases,
          cutoff.toISOString(),
        );
        dispatch(undoCopiesListed(timestamps));
      })
      // The next launch or change of date tries again.
      .catch(() => undefined);
  };
}

export function openUndoCopy(
  replacedAt: string,
  onProgress: ProgressListener,
): AppThunk<Promise<BackupContent>> {
  return async (_, __, { database, services }) =>
    parseBackupContent(
      await database.run(() => readUndoCopy(services.databases, replacedAt)),
      onProgress,
    );
}

/** For a copy whose data is in the main database. Never rejects. */
export function discardUndoCopy(replacedAt: string): AppThunk {
  return async (dispatch, _, { database, services }) => {
    await database
      .run(() => deleteUndoCopy(services.databases, replacedAt))
      // A copy that remains expires like any other.
      .catch(() => undefined);
    await dispatch(refreshUndoCopies());
  };
}
