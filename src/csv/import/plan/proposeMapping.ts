import type { EditContext } from '../../../domain/household/changeSet';
import type { Person } from '../../../domain/household/entities';
import {
  hasMultiplePeople,
  type Household,
} from '../../../domain/household/household';
import { getLeastUsedColor } from '../../../domain/people/personEdits';
import { inferAccountType } from '../accountTypeNames';
import type { SourceHolding, SourcePerson } from '../layouts/source';
import { toNameKey } from '../names';
import type { ParsedFile } from '../parseImportFile';
import { findDerivedHoldings } from './findDerivedHoldings';
import {
  offsetTimestamp,
  type HoldingChoice,
  type ImportMapping,
} from './importMapping';
import { matchHoldings } from './matchHoldings';
import { MATCH_BY_ID, matchRows } from './matchRows';
import { proposeAccounts } from './proposeAccounts';

function getPersonKey({ id, name }: SourcePerson): string {
  return id ?? toNameKey(name);
}

function proposePeople(
  { holdings, people }: ParsedFile,
  household: Household,
  palette: readonly string[],
  { now, generateId }: EditContext,
) {
  const sourcesByKey = new Map<string, SourcePerson>();
  for (const person of [...holdings.map(row => row.source.owner), ...people]) {
    if (person && !sourcesByKey.has(getPersonKey(person))) {
      sourcesByKey.set(getPersonKey(person), person);
    }
  }
  const getNameKey = ({ name }: SourcePerson) => toNameKey(name);
  const matches = matchRows<SourcePerson, Person>(
    [...sourcesByKey.values()],
    household.people,
    [MATCH_BY_ID, { getSourceKey: getNameKey, getStoredKey: getNameKey }],
  );

  const newPeople: Person[] = [];
  const personIds = new Map<string, string>();
  for (const [key, source] of sourcesByKey) {
    const id = matches.get(source)?.id ?? source.id ?? generateId();
    if (!matches.has(source)) {
      const recentPeople = newPeople.slice(-palette.length);
      newPeople.push({
        id,
        name: source.name,
        color:
          source.color ??
          getLeastUsedColor([...household.people, ...recentPeople], palette),
        createdAt: offsetTimestamp(now, newPeople.length),
      });
    }
    personIds.set(key, id);
  }
  // Below two people every holding is joint, so a lone owner is not created.
  return hasMultiplePeople([...household.people, ...newPeople])
    ? { newPeople, personIds }
    : { newPeople: [], personIds: undefined };
}

/** An account can hold both cash and investments; the holding's name tells. */
function inferCashBalance({ account, name }: SourceHolding) {
  const isInNamedAccount = account.name !== undefined && !account.type;
  const type = isInNamedAccount ? inferAccountType(name) : undefined;
  return type && type === 'bank';
}

/** Returns the defaults of the preview. `palette` colors new people. */
export async function proposeMapping(
  file: ParsedFile,
  household: Household,
  palette: readonly string[],
  context: EditContext,
): Promise<ImportMapping> {
  const { newPeople, personIds } = proposePeople(
    file,
    household,
    palette,
    context,
  );
  const getOwnerId = ({ owner }: SourceHolding) =>
    personIds && owner && personIds.get(getPersonKey(owner));
  // Among equal names, one without values was not created by an earlier import.
  const sources = [
    ...file.holdings.filter(({ valuations }) => valuations.length > 0),
    ...file.holdings.filter(({ valuations }) => valuations.length === 0),
  ].map(({ source }) => source);
  const matches = matchHoldings(sources, household, getOwnerId);
  const derived = await findDerivedHoldings(file.holdings);
  const { newAccounts, accountIds } = proposeAccounts(
    file.holdings,
    household,
    context,
  );
  const storedIds = new Set(household.holdings.map(({ id }) => id));

  const choices = new Map<string, HoldingChoice>();
  for (const [holding, accountId] of accountIds) {
    const { source } = holding;
    const match = matches.get(source);
    const isIdFree = source.id !== undefined && !storedIds.has(source.id);
    choices.set(source.key, {
      isIncluded: !!match || !derived.has(holding),
      storedHoldingId: match?.id ?? null,
      newHoldingId: isIdFree ? source.id : context.generateId(),
      accountId,
      ownerPersonId: getOwnerId(source) ?? null,
      isCashBalance: source.isCashBalance ?? inferCashBalance(source),
      totalPaidIn: undefined,
      defaultAccountId: accountId,
    });
  }
  return { choices, newAccounts, newPeople };
}
