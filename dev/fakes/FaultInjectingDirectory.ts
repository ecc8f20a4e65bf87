import type {
  DatabaseDirectory,
  SqlDatabase,
} from '../../src/services/SqlDatabase';

const WRITE_PATTERN =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER)\b/im;

/** A failed ROLLBACK or DETACH is not a storage fault, so they always run. */
const CLEANUP_PATTERN = /^\s*(ROLLBACK|DETACH)\b/i;

/** Wraps a real directory, and makes its statements fail on request. */
export class FaultInjectingDirectory implements DatabaseDirectory {
  /** Makes every statement that writes fail, as on a full disk. */
  isFailingWrites = false;
  isFailingOpen = false;
  /** The statements attempted on all connections, except cleanup statements. */
  statementCount = 0;
  private failingStatementNumber: number | null = null;

  constructor(private readonly directory: DatabaseDirectory) {}

  /** Makes one statement fail. An `offset` of 0 is the next statement. */
  failStatementAt(offset: number): void {
    this.failingStatementNumber = this.statementCount + offset + 1;
  }

  /** Whether the statement chosen by `failStatementAt` is yet to be reached. */
  hasPendingFailure(): boolean {
    return (this.failingStatementNumber ?? 0) > this.statementCount;
  }

  clearFailures(): void {
    this.isFailingWrites = false;
    this.isFailingOpen = false;
    this.failingStatementNumber = null;
  }

  async open(fileName: string): Promise<SqlDatabase> {
    if (this.isFailingOpen) {
      throw new Error(`unable to open database file "${fileName}" (injected)`);
    }
    const database = await this.directory.open(fileName);
    return {
      databasePath: database.databasePath,
      execAsync: async sql => {
        this.beginStatement(sql);
        return database.execAsync(sql);
      },
      runAsync: async (sql, parameters) => {
        this.beginStatement(sql);
        return database.runAsync(sql, parameters);
      },
      getAllAsync: async (sql, parameters) => {
        this.beginStatement(sql);
        return database.getAllAsync(sql, parameters);
      },
      isInTransactionAsync: () => database.isInTransactionAsync(),
      closeAsync: () => database.closeAsync(),
    };
  }

  exists(fileName: string): Promise<boolean> {
    return this.directory.exists(fileName);
  }

  delete(fileName: string): Promise<void> {
    return this.directory.delete(fileName);
  }

  rename(fileName: string, newFileName: string): Promise<void> {
    return this.directory.rename(fileName, newFileName);
  }

  private beginStatement(sql: string): void {
    if (CLEANUP_PATTERN.test(sql)) {
      return;
    }
    this.statementCount += 1;
    if (
      this.statementCount === this.failingStatementNumber ||
      (this.isFailingWrites && WRITE_PATTERN.test(sql))
    ) {
      throw new Error('database or disk is full (injected)');
    }
  }
}
