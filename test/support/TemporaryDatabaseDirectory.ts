import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type {
  DatabaseDirectory,
  SqlDatabase,
} from '../../src/services/SqlDatabase';
import { addTeardown } from './teardown';

const FILE_SUFFIXES = ['', '-journal'];

/** Real SQLite files in a directory that is removed after the current test. */
export class TemporaryDatabaseDirectory implements DatabaseDirectory {
  readonly directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'kinworth-'));
  private readonly connections = new Set<Database>();

  constructor() {
    addTeardown(() => this.remove());
  }

  async open(fileName: string): Promise<SqlDatabase> {
    const databasePath = this.getFilePath(fileName);
    const connection = new Database(databasePath);
    this.connections.add(connection);
    // expo-sqlite opens with foreign keys off, so the app must turn them on.
    connection.exec('PRAGMA foreign_keys = OFF');
    return {
      databasePath,
      execAsync: async sql => connection.exec(sql),
      runAsync: async (sql, parameters) => connection.run(sql, parameters),
      getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
      isInTransactionAsync: async () => connection.inTransaction,
      closeAsync: async () => this.closeConnection(connection),
    };
  }

  async exists(fileName: string) {
    return fs.existsSync(this.getFilePath(fileName));
  }

  async delete(fileName: string) {
    for (const suffix of FILE_SUFFIXES) {
      fs.rmSync(this.getFilePath(fileName + suffix), { force: true });
    }
  }

  async rename(fileName: string, newFileName: string) {
    await this.delete(newFileName);
    for (const suffix of FILE_SUFFIXES) {
      const filePath = this.getFilePath(fileName + suffix);
      if (fs.existsSync(filePath)) {
        fs.renameSync(filePath, this.getFilePath(newFileName + suffix));
      }
    }
  }

  getFilePath(fileName: string) {
    return path.join(this.directoryPath, fileName);
  }

  /** Returns the bytes of every file, keyed by file name. */
  readFiles(): Record<string, Buffer> {
    return Object.fromEntries(
      fs
        .readdirSync(this.directoryPath, { withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(({ name }) => [name, fs.readFileSync(this.getFilePath(name))]),
    );
  }

  /** Closes every connection, as the end of the app's process would. */
  closeConnections() {
    this.connections.forEach(connection => this.closeConnection(connection));
  }

  remove() {
    this.closeConnections();
    fs.rmSync(this.directoryPath, { recursive: true, force: true });
  }

  private closeConnection(connection: Database) {
    this.connections.delete(connection);
    connection.close();
  }
}
