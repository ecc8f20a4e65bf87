import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import { readHouseholdTables } from '../../src/database/householdRepository';
import { runTransaction } from '../../src/database/runTransaction';
import { readSettings } from '../../src/database/settingsRepository';
import { isRefusal } from '../../src/domain/holdings/refusal';
import { toHouseholdTables } from '../../src/domain/household/household';
import { createEditContext } from '../../src/store/createEditContext';
import { commitEdit } from '../../src/store/household/commitEdit';
import {
  selectHousehold,
  selectSettings,
  selectToday,
} from '../../src/store/selectors';
import { refreshToday } from '../../src/store/session/refreshToday';
import { writeFailureAnswered } from '../../src/store/session/sessionSlice';
import { createTestStore } from '../support/createTestStore';

export type Outcome = 'completed' | 'refused' | 'failed';

/** The real store over SQLite, and what the user has kept outside the app. */
export class ModelDevice {
  store;
  /** The user's answer to the storage error. */
  writeFailureAnswer: 'retry' | 'cancel' = 'cancel';
  /** The content before the edit that the toast can undo. */
  contentBeforeEdit;
  /** The content that each restore replaced, keyed by undo timestamp. */
  readonly replacedContents = new Map();
  /** Each entry is `{ file, content }`. */
  readonly backups = [];
  readonly csvFiles = [];

  private constructor(private readonly device) {
    this.attachStore(device.store);
  }

  static async create(options = {}) {
    return new ModelDevice(await createTestStore(options));
  }

  get services() {
    return this.device.services;
  }

  get state() {
    return this.store.getState();
  }

  get household() {
    return selectHousehold(this.state);
  }

  get today() {
    return selectToday(this.state);
  }

  /** What a backup holds, according to the store. */
  get content() {
    return {
      baseCurrency: selectSettings(this.state).baseCurrency,
      tables: toHouseholdTables(this.household),
    };
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  /** One connection and one transaction, since this runs after each action. */
  async readDatabase() {
    const database = await this.services.databaseFiles.open(
      MAIN_DATABASE_FILE_NAME,
    );
    const rows = await runTransaction(database, async () => ({
      tables: await readHouseholdTables(database),
      settings: await readSettings(database),
    }));
    await database.closeAsync();
    return rows;
  }

  advanceClock(durationMs: number) {
    this.services.clock.advanceBy(durationMs);
    this.dispatch(refreshToday());
  }

  async restart() {
    this.attachStore(await this.device.restart());
  }

  /** Previews an edit rule as a form does, and saves it unless it refuses. */
  async commit(planEdit, input?): Promise<Outcome> {
    const plan = (household, context) => planEdit(household, input, context);
    if (isRefusal(plan(this.household, createEditContext(this.services)))) {
      return 'refused';
    }
    return this.save(commitEdit(plan, { message: 'Saved', canUndo: true }));
  }

  /** Dispatches a thunk that resolves to whether it was saved. */
  async save(thunk): Promise<Outcome> {
    const { content, state } = this;
    const isSaved = await this.dispatch(thunk);
    if (this.state.toast !== state.toast) {
      this.contentBeforeEdit = content;
    }
    return isSaved ? 'completed' : 'failed';
  }

  private attachStore(store) {
    this.store = store;
    store.subscribe(() => {
      if (store.getState().session.hasWriteFailure) {
        store.dispatch(writeFailureAnswered(this.writeFailureAnswer));
      }
    });
  }
}
