import { PreciseDecimal } from '../naive/arithmetic';

function hasRoundedValue({ units, price, value }) {
  return (
    units === null ||
    new PreciseDecimal(units)
      .times(price)
      .toDecimalPlaces(2, PreciseDecimal.ROUND_HALF_UP)
      .equals(value)
  );
}

function getHoldingRules(holding, tables) {
  const isOwnRecord = ({ holdingId }) => holdingId === holding.id;
  const valuations = tables.valuations
    .filter(isOwnRecord)
    .sort((first, second) => first.date.localeCompare(second.date));
  const cashFlows = tables.cashFlows.filter(isOwnRecord);
  return {
    'has a valuation': valuations.length > 0,
    'is worth 0 when closed':
      !holding.archived || Number(valuations.at(-1)?.value) === 0,
    'is joint below two people':
      tables.people.length >= 2 || holding.ownerPersonId === null,
    'has value = units × price, rounded': valuations.every(hasRoundedValue),
    'has a current unit count when open and in units mode':
      holding.mode === 'valued' ||
      holding.archived ||
      valuations.at(-1)?.units !== null,
    'has at most one initial contribution':
      cashFlows.filter(row => row.isInitialContribution).length <= 1,
    'has no cash flow of 0': cashFlows.every(row => Number(row.amount) !== 0),
  };
}

function getViewRules({ personIds, accountIds }, { people, accounts }) {
  const areStored = (ids, rows) =>
    ids.every(id => rows.some(row => row.id === id));
  return {
    'filters by stored people': areStored(personIds, people),
    'filters by stored accounts': areStored(accountIds, accounts),
    'has no person filter below two people':
      people.length >= 2 || personIds.length === 0,
  };
}

/** Describes each invariant that the stored rows violate. */
export function listViolations(tables) {
  const listRowViolations = (tableName, getRules) =>
    tables[tableName].flatMap(row =>
      Object.entries(getRules(row, tables))
        .filter(([, isSatisfied]) => !isSatisfied)
        .map(([rule]) => `${tableName} row "${row.id}" violates "${rule}"`),
    );
  return [
    ...listRowViolations('holdings', getHoldingRules),
    ...listRowViolations('views', getViewRules),
  ];
}
