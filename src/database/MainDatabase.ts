import type { DatabaseDirectory, SqlDatabase } from '../services/SqlDatabase';
import { MAIN_DATABASE_FILE_NAME } from './fileNames';
import { openDatabase } from './openDatabase';

/**
 * The one connection to the household's database. Tasks run one at a time, so
 * no statement joins another task's transaction. A task must not await another
 * queued call, which would deadlock.
 */
export class MainDatabase {
  private connection: SqlDatabase | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly directory: DatabaseDirectory) {}

  /** Runs `task` with the connection, which is opened on first use. */
  run<Result>(
    task: (database: SqlDatabase) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(async () => {
      this.connection ??= await openDatabase(
        this.directory,
        MAIN_DATABASE_FILE_NAME,
      );
      return task(this.connection);
    });
  }

  /** Closes the connection, then runs `task`, which may move or delete files. */
  close(task?: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      await this.connection?.closeAsync();
      this.connection = null;
      await task?.();
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection; the queue only needs to continue.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
