import { useState } from 'react';
import { RowGroup } from '../../components/Card/RowGroup';
import { Notice } from '../../components/Notice/Notice';
import { OwnerAvatar } from '../../components/Owner/OwnerAvatar';
import { JOINT_OWNER } from '../../components/Owner/useOwner';
import { OptionRow } from '../../components/Row/OptionRow';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import {
  formatCount,
  formatList,
} from '../../domain/formatting/textFormatters';
import type { Person, SavedView } from '../../domain/household/entities';
import {
  getPersonDeletionEffects,
  planPersonDeletion,
} from '../../domain/people/planPersonDeletion';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectOwnerSummary } from '../../store/figures/selectOwnerSummary';
import { commitEdit } from '../../store/household/commitEdit';
import { selectHousehold } from '../../store/selectors';

interface RemovePersonSheetProps {
  person: Person;
  onClose: () => void;
}

function formatViewNames(views: readonly SavedView[]): string {
  const names = formatList(views.map(view => `“${view.name}”`));
  return `${views.length === 1 ? 'The view' : 'The views'} ${names}`;
}

export function RemovePersonSheet({ person, onClose }: RemovePersonSheetProps) {
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatters();
  const household = useAppSelector(selectHousehold);
  const { total, openHoldingCount, closedHoldingCount } = useAppSelector(
    state => selectOwnerSummary(state, person.id),
  );
  const [newOwnerId, setNewOwnerId] = useState<string | null>(null);
  const otherPeople = household.people.filter(({ id }) => id !== person.id);
  const { removesAllOwners, deletedViews, widenedViews } =
    getPersonDeletionEffects(household, person.id);
  const hasHoldings = openHoldingCount > 0 || closedHoldingCount > 0;

  function getMessage(): string {
    if (otherPeople.length === 0) {
      return 'Your accounts and holdings stay as they are.';
    }
    if (removesAllOwners) {
      return 'With one person left, all holdings become joint and owners are hidden. Your overall total stays the same.';
    }
    if (!hasHoldings) {
      return `No holding belongs to ${person.name}.`;
    }
    const holdings = formatList([
      ...(openHoldingCount > 0
        ? [formatCount(openHoldingCount, 'holding')]
        : []),
      ...(closedHoldingCount > 0
        ? [formatCount(closedHoldingCount, 'closed holding')]
        : []),
    ]);
    return `Choose who gets ${person.name}’s ${holdings}, worth ${formatMoney(total)}.`;
  }

  async function handleConfirm() {
    const isSaved = await dispatch(
      commitEdit(
        current =>
          planPersonDeletion(current, { personId: person.id, newOwnerId }),
        { message: `${person.name} removed`, canUndo: true },
      ),
    );
    if (isSaved) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      title={`Remove ${person.name}?`}
      message={getMessage()}
      confirmLabel="Remove"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}>
      {deletedViews.length > 0 && (
        <Notice
          message={`${formatViewNames(deletedViews)} will be deleted too, with no person left to show.`}
        />
      )}
      {widenedViews.length > 0 && (
        <Notice
          message={`${formatViewNames(widenedViews)} will no longer filter by person, and may show more.`}
        />
      )}
      {hasHoldings && !removesAllOwners && (
        <RowGroup variant="plain">
          {[null, ...otherPeople].map(owner => {
            const { id, name } = owner ?? JOINT_OWNER;
            return (
              <OptionRow
                key={id ?? name}
                leading={<OwnerAvatar person={owner} />}
                title={name}
                isSelected={id === newOwnerId}
                onPress={() => setNewOwnerId(id)}
              />
            );
          })}
        </RowGroup>
      )}
    </ConfirmationSheet>
  );
}
