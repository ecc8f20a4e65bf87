import { randomUUID } from 'node:crypto';

export const TODAY = '2027-01-11';
const CREATED_AT = '2027-01-11T09:00:00.000Z';

let creationCount = 0;

/** Later rows get later timestamps, so they sort in creation order. */
function getNextTimestamp() {
  return new Date(Date.parse(CREATED_AT) + creationCount++).toISOString();
}

export function createEditContext(overrides = {}) {
  return {
    today: TODAY,
    now: CREATED_AT,
    generateId: randomUUID,
    ...overrides,
  };
}

export function createPerson(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'A',
    color: '#B9B3FA',
    createdAt: getNextTimestamp(),
    ...overrides,
  };
}

export function createAccount(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Broker',
    type: 'broker',
    institution: null,
    note: null,
    sortOrder: creationCount++,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createHolding(overrides = {}) {
  return {
    id: randomUUID(),
    accountId: randomUUID(),
    name: 'Fund',
    symbol: null,
    mode: 'valued',
    ownerPersonId: null,
    archived: false,
    isCashBalance: false,
    createdAt: getNextTimestamp(),
    ...overrides,
  };
}

export function createValuation(overrides = {}) {
  return {
    id: randomUUID(),
    holdingId: randomUUID(),
    date: TODAY,
    units: null,
    price: null,
    value: '100.00',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createCashFlow(overrides = {}) {
  return {
    id: randomUUID(),
    holdingId: randomUUID(),
    date: TODAY,
    amount: '100.00',
    note: null,
    isInitialContribution: false,
    ...overrides,
  };
}

export function createSavedView(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'View',
    personIds: [],
    accountIds: [],
    accountTypes: [],
    includeJoint: true,
    targetAmount: null,
    targetDate: null,
    sortOrder: creationCount++,
    ...overrides,
  };
}
