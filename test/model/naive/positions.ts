import { parseCents, sumBy } from './arithmetic';

function isInView(holding, account, view) {
  const matches = (filter, value) =>
    filter.length === 0 || filter.includes(value);
  return (
    matches(view.accountIds, account.id) &&
    matches(view.accountTypes, account.type) &&
    (matches(view.personIds, holding.ownerPersonId) ||
      (holding.ownerPersonId === null && view.includeJoint))
  );
}

function getKind(holding, account) {
  if (account.type === 'loan') {
    return 'loan';
  }
  return holding.isCashBalance ? 'cash' : 'investment';
}

/**
 * Returns each holding of `view` (undefined means Everything) with its records
 * up to `today`, oldest first. A loan's values are negative.
 */
export function listPositions(tables, view, today) {
  return tables.holdings.flatMap(holding => {
    const account = tables.accounts.find(({ id }) => id === holding.accountId);
    if (view && !isInView(holding, account, view)) {
      return [];
    }
    const kind = getKind(holding, account);
    const listRecords = (rows, field, sign) =>
      rows
        .filter(row => row.holdingId === holding.id && row.date <= today)
        .map(row => ({ date: row.date, cents: sign * parseCents(row[field]) }))
        .sort((first, second) => first.date.localeCompare(second.date));
    const valueSign = kind === 'loan' ? -1n : 1n;
    return {
      holding,
      account,
      kind,
      valuations: listRecords(tables.valuations, 'value', valueSign),
      cashFlows: listRecords(tables.cashFlows, 'amount', 1n),
    };
  });
}

export function getTotalOn(positions, date) {
  return sumBy(
    positions,
    ({ valuations }) =>
      valuations.findLast(valuation => valuation.date <= date)?.cents ?? 0n,
  );
}

/** A holding counts for nothing before its first valuation. */
export function listInvestmentsOn(positions, date) {
  return positions.filter(
    ({ kind, valuations }) =>
      kind === 'investment' && valuations.some(row => row.date <= date),
  );
}

/** Returns the distinct dates, oldest first. */
export function listValuationDates(positions): string[] {
  const valuations = positions.flatMap(position => position.valuations);
  return [...new Set<string>(valuations.map(row => row.date))].sort();
}
