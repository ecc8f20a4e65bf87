import type { ChangeSet, EditContext } from '../household/changeSet';
import type { Account, Holding, HoldingMode } from '../household/entities';
import {
  getById,
  getHistory,
  hasMultiplePeople,
  type Household,
} from '../household/household';
import { toCents, type Cents, type DecimalString } from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import { buildCashFlows, buildValuation, createMeasurement } from './records';
import { checkHoldingOpen, type EditResult } from './refusal';

/** What the editor can change after creation. */
type HoldingDetails = Pick<
  Holding,
  'accountId' | 'name' | 'symbol' | 'ownerPersonId' | 'isCashBalance'
>;

interface HoldingCreationInput extends HoldingDetails {
  /** The unit price, or the value when `units` is null. */
  readonly priceOrValue: DecimalString;
  /** Null creates a valued holding. */
  readonly units: DecimalString | null;
  /** Default: the first value. */
  readonly initialContribution?: Cents;
}

export function getHoldingDefaults({
  type,
}: Account): Pick<Holding, 'mode' | 'isCashBalance'> {
  return {
    mode: type === 'broker' ? 'units' : 'valued',
    isCashBalance: type === 'bank',
  };
}

export function canBeCashBalance(account: Account, mode: HoldingMode): boolean {
  return mode === 'valued' && account.type !== 'loan';
}

/** A holding moves among loan accounts, or among the other types. */
export function getCompatibleAccounts(
  { accounts }: Household,
  accountId: string,
): Account[] {
  const isLoan = getById(accounts, accountId).type === 'loan';
  return accounts.filter(({ type }) => (type === 'loan') === isLoan);
}

function normalizeDetails(
  { accounts, people }: Household,
  { accountId, name, symbol, ownerPersonId, isCashBalance }: HoldingDetails,
  mode: HoldingMode,
): HoldingDetails {
  return {
    accountId,
    name,
    symbol,
    ownerPersonId: hasMultiplePeople(people) ? ownerPersonId : null,
    isCashBalance:
      isCashBalance && canBeCashBalance(getById(accounts, accountId), mode),
  };
}

/**
 * A cash balance gets an initial contribution too, so that turning the switch
 * off later does not show its first value as gain.
 */
export function planHoldingCreation(
  household: Household,
  input: HoldingCreationInput,
  context: EditContext,
): EditResult {
  const isLoan = getById(household.accounts, input.accountId).type === 'loan';
  const mode = input.units === null ? 'valued' : 'units';
  if (isLoan && mode === 'units') {
    return { reason: 'incompatibleAccount' };
  }
  const holding: Holding = {
    ...normalizeDetails(household, input, mode),
    id: context.generateId(),
    mode,
    archived: false,
    createdAt: context.now,
  };
  const record = { holdingId: holding.id, date: context.today };
  const valuation = buildValuation(
    getHistory(household, holding.id),
    { ...record, ...createMeasurement(input.priceOrValue, input.units) },
    context,
  );
  const amount = input.initialContribution ?? toCents(valuation.value);
  const cashFlows = isLoan
    ? []
    : buildCashFlows(
        { ...record, amount, isInitialContribution: true },
        context,
      );
  return checkAmounts({
    saved: { holdings: [holding], valuations: [valuation], cashFlows },
  });
}

/** Also moves the holding. Writes no record. */
export function planHoldingEdit(
  household: Household,
  holdingId: string,
  details: HoldingDetails,
): EditResult {
  const holding = getById(household.holdings, holdingId);
  const accounts = getCompatibleAccounts(household, holding.accountId);
  if (!accounts.some(({ id }) => id === details.accountId)) {
    return { reason: 'incompatibleAccount' };
  }
  const edited = {
    ...holding,
    ...normalizeDetails(household, details, holding.mode),
  };
  return (
    checkHoldingOpen(household, holdingId) ?? { saved: { holdings: [edited] } }
  );
}

export function planHoldingDeletion(
  household: Household,
  holdingId: string,
): ChangeSet {
  return { deleted: { holdings: [getById(household.holdings, holdingId)] } };
}
