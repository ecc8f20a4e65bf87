import { addDays } from '../../../src/domain/dates/calendarDate';
import {
  selectAllHoldingFigures,
  selectChartPoints,
  selectSummary,
} from '../../../src/store/figures/figureSelectors';
import { commitEdit } from '../../../src/store/household/commitEdit';
import { updatePreferences } from '../../../src/store/preferences/preferenceThunks';
import { todayChanged } from '../../../src/store/session/sessionSlice';
import { createTestStore } from '../../support/createTestStore';
import {
  createAccount,
  createHolding,
  createPerson,
  createSavedView,
  createValuation,
  TODAY,
} from '../../support/factories';

const person = createPerson();
const broker = createAccount();
const pension = createAccount({ type: 'pension' });
const view = createSavedView({ personIds: [person.id], includeJoint: false });
const holdings = [
  createHolding({ accountId: broker.id, ownerPersonId: person.id }),
  createHolding({ accountId: broker.id }),
  createHolding({ accountId: pension.id, ownerPersonId: person.id }),
];
const valuations = ['100.00', '200.00', '400.00'].map((value, index) =>
  createValuation({ holdingId: holdings[index].id, value }),
);
const tables = {
  people: [person, createPerson({ name: 'B' })],
  accounts: [broker, pension],
  holdings,
  valuations,
  views: [view],
};

test.each([
  ['Everything', {}, 700_00n],
  ['a view', { viewId: view.id }, 500_00n],
  ['an account', { accountId: broker.id }, 300_00n],
  ['an account in a view', { viewId: view.id, accountId: broker.id }, 100_00n],
  ['a holding', { holdingId: holdings[1].id }, 200_00n],
])('totals the scope of %s', async (_, scope, expectedTotal) => {
  const { store } = await createTestStore({ tables });

  expect(selectSummary(store.getState(), scope).total).toBe(expectedTotal);
});

test('saving a value recomputes only that holding', async () => {
  const { store } = await createTestStore({ tables });
  const previous = selectAllHoldingFigures(store.getState());
  const saved = { valuations: [{ ...valuations[1], value: '250.00' }] };

  await store.dispatch(commitEdit(() => ({ saved })));

  const current = selectAllHoldingFigures(store.getState());
  expect(current.map((figures, index) => figures === previous[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('keeps the results of 20 views across an unrelated action', async () => {
  const views = Array.from({ length: 20 }, () => createSavedView());
  const { store } = await createTestStore({ tables: { ...tables, views } });
  const selectCharts = () =>
    views.map(({ id }) => selectChartPoints(store.getState(), { viewId: id }));
  const charts = selectCharts();

  store.dispatch(updatePreferences({ areAmountsHidden: true }));

  expect(selectCharts().filter(chart => !charts.includes(chart))).toEqual([]);
});

test('counts a future valuation once its date arrives', async () => {
  const tomorrow = addDays(TODAY, 1);
  const futureValuation = createValuation({
    holdingId: holdings[0].id,
    date: tomorrow,
    value: '150.00',
  });
  const { store } = await createTestStore({
    tables: { ...tables, valuations: [...valuations, futureValuation] },
  });
  expect(selectSummary(store.getState(), {}).total).toBe(700_00n);

  store.dispatch(todayChanged(tomorrow));

  expect(selectSummary(store.getState(), {}).total).toBe(750_00n);
});
