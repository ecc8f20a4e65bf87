import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import {
  commitEdit,
  undoLastEdit,
} from '../../../src/store/household/commitEdit';
import { writeFailureAnswered } from '../../../src/store/session/sessionSlice';
import fixture from '../../fixtures/household.json';
import { createTestStore } from '../../support/createTestStore';
import { createAccount } from '../../support/factories';

const addAccount = household => ({
  saved: {
    accounts: [
      createAccount({ name: `Account ${household.accounts.length + 1}` }),
    ],
  },
});

const deleteFirstHolding = household => ({
  deleted: { holdings: [household.holdings[0]] },
});

function waitForWriteFailure(store) {
  return new Promise(resolve =>
    store.subscribe(
      () => store.getState().session.hasWriteFailure && resolve(undefined),
    ),
  );
}

test('the store equals the database after an edit', async () => {
  const { store, readTables } = await createTestStore({ tables: fixture });

  await store.dispatch(commitEdit(deleteFirstHolding));

  expect(store.getState().household).toEqual(
    buildHousehold(await readTables()),
  );
});

test('a plan sees the result of the edit queued before it', async () => {
  const { store } = await createTestStore();

  await Promise.all([
    store.dispatch(commitEdit(addAccount)),
    store.dispatch(commitEdit(addAccount)),
  ]);

  expect(
    store.getState().household.accounts.map(account => account.name),
  ).toEqual(['Account 1', 'Account 2']);
});

test('an empty change set writes nothing', async () => {
  const { store, services } = await createTestStore();
  const { statementCount } = services.databases;

  await store.dispatch(commitEdit(() => ({})));

  expect(services.databases.statementCount).toBe(statementCount);
});

test('deleting a holding is recorded as destructive', async () => {
  const { store, readSettings } = await createTestStore({ tables: fixture });

  await store.dispatch(commitEdit(deleteFirstHolding));

  const { revision, destructiveRevision } = await readSettings();
  expect(destructiveRevision).toBe(revision);
});

test('Undo restores a deleted holding with its records', async () => {
  const { store, readTables } = await createTestStore({ tables: fixture });
  await store.dispatch(
    commitEdit(deleteFirstHolding, { message: 'Deleted', canUndo: true }),
  );

  await store.dispatch(undoLastEdit());

  expect(buildHousehold(await readTables())).toEqual(buildHousehold(fixture));
});

test('a later edit withdraws the offer to undo', async () => {
  const { store } = await createTestStore({ tables: fixture });
  await store.dispatch(
    commitEdit(deleteFirstHolding, { message: 'Deleted', canUndo: true }),
  );

  await store.dispatch(commitEdit(addAccount));

  expect(store.getState().toast).toBeNull();
});

test('Retry saves the edit whose write failed', async () => {
  const { store, services, readTables } = await createTestStore();
  services.databases.failStatementAt(1);
  const result = store.dispatch(commitEdit(addAccount));
  await waitForWriteFailure(store);

  store.dispatch(writeFailureAnswered('retry'));

  expect(await result).toBe(true);
  expect((await readTables()).accounts).toHaveLength(1);
});

test('cancelling after a failed write resolves to false', async () => {
  const { store, services } = await createTestStore();
  services.databases.isFailingWrites = true;
  const result = store.dispatch(commitEdit(addAccount));
  await waitForWriteFailure(store);

  store.dispatch(writeFailureAnswered('cancel'));

  expect(await result).toBe(false);
});

test('Undo is offered again after its write fails', async () => {
  const { store, services, readTables } = await createTestStore({
    tables: fixture,
  });
  await store.dispatch(
    commitEdit(deleteFirstHolding, { message: 'Deleted', canUndo: true }),
  );
  services.databases.failStatementAt(1);
  const failedUndo = store.dispatch(undoLastEdit());
  await waitForWriteFailure(store);
  store.dispatch(writeFailureAnswered('cancel'));
  await failedUndo;

  await store.dispatch(undoLastEdit());

  expect(buildHousehold(await readTables())).toEqual(buildHousehold(fixture));
});
