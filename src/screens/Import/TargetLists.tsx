import { FlatList } from 'react-native';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { IconTile } from '../../components/IconTile/IconTile';
import { OptionRow } from '../../components/Row/OptionRow';
import type {
  HoldingChoice,
  ImportMapping,
} from '../../csv/import/plan/importMapping';
import { ACCOUNT_TYPE_LABELS } from '../../domain/formatting/textFormatters';
import { findById, getById } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts, selectHousehold } from '../../store/selectors';

export const NEW_HOLDING = 'A new holding';

interface TargetListProps {
  mapping: ImportMapping;
  choice: HoldingChoice;
  onSelect: (patch: Partial<HoldingChoice>) => void;
}

/** Offers the stored holdings that no other holding of the file goes to. */
export function StoredHoldingList({
  mapping,
  choice,
  onSelect,
}: TargetListProps) {
  const { holdings, accounts, people } = useAppSelector(selectHousehold);
  const takenIds = new Set(
    [...mapping.choices.values()]
      .filter(other => other.newHoldingId !== choice.newHoldingId)
      .map(other => other.storedHoldingId),
  );
  return (
    <FlatList
      data={holdings.filter(
        ({ id, archived }) =>
          id === choice.storedHoldingId || !(archived || takenIds.has(id)),
      )}
      ListHeaderComponent={
        <OptionRow
          leading={<IconTile icon="plus" tone="positive" />}
          title={NEW_HOLDING}
          isSelected={choice.storedHoldingId === null}
          onPress={() => onSelect({ storedHoldingId: null })}
        />
      }
      renderItem={({ item }) => {
        const account = getById(accounts, item.accountId);
        const owner = findById(people, item.ownerPersonId);
        return (
          <OptionRow
            leading={<AccountTypeTile type={account.type} />}
            title={item.name}
            subtitle={owner ? `${account.name} · ${owner.name}` : account.name}
            isSelected={item.id === choice.storedHoldingId}
            onPress={() => onSelect({ storedHoldingId: item.id })}
          />
        );
      }}
    />
  );
}

/** Offers the stored accounts, and the new ones that the import would use. */
export function AccountList({ mapping, choice, onSelect }: TargetListProps) {
  const storedAccounts = useAppSelector(selectAccounts);
  const unusedIds = new Set(mapping.newAccounts.keys());
  for (const other of mapping.choices.values()) {
    if (other.isIncluded && other.storedHoldingId === null) {
      unusedIds.delete(other.accountId);
    }
  }
  const newAccounts = [...mapping.newAccounts.values()].filter(
    ({ id }) => id === choice.defaultAccountId || !unusedIds.has(id),
  );
  return (
    <FlatList
      data={[...storedAccounts, ...newAccounts]}
      renderItem={({ item }) => {
        const typeLabel = ACCOUNT_TYPE_LABELS[item.type].singular;
        const isNew = mapping.newAccounts.has(item.id);
        return (
          <OptionRow
            leading={<AccountTypeTile type={item.type} />}
            title={item.name}
            subtitle={isNew ? `${typeLabel} · New` : typeLabel}
            isSelected={item.id === choice.accountId}
            onPress={() => onSelect({ accountId: item.id })}
          />
        );
      }}
    />
  );
}
