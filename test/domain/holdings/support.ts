import { previewEdit } from '../../../src/domain/holdings/previewEdit';
import { requireChangeSet } from '../../../src/domain/holdings/refusal';
import {
  applyChangeSet,
  buildHousehold,
} from '../../../src/domain/household/applyChangeSet';
import { getHistory } from '../../../src/domain/household/household';
import { fromCents } from '../../../src/domain/numbers/money';
import { createEditContext, TODAY } from '../../support/factories';
import { createHoldingTables, HOLDING_ID } from '../../support/holdingFixtures';

export function createHousehold(options) {
  return buildHousehold(createHoldingTables(options));
}

export function runPlan(plan, household, input) {
  return plan(
    household,
    { holdingId: HOLDING_ID, date: TODAY, ...input },
    createEditContext(),
  );
}

export function applyPlan(plan, household, input) {
  const changes = requireChangeSet(runPlan(plan, household, input));
  return applyChangeSet(household, changes);
}

export function getFigures(household) {
  const { value, gain } = previewEdit(household, HOLDING_ID, {}, TODAY);
  return { value: fromCents(value), gain: fromCents(gain) };
}

export function getRecords(household) {
  return getHistory(household, HOLDING_ID);
}

export function getValuation(household, date) {
  return getRecords(household).valuations.find(row => row.date === date);
}

export function listUnits(household) {
  return getRecords(household).valuations.map(({ units }) => units);
}

export function listCashFlows(household) {
  return getRecords(household).cashFlows.map(row => [row.date, row.amount]);
}
