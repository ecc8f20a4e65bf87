import { useState } from 'react';
import { AddButton } from '../../components/AddButton/AddButton';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/Card/RowGroup';
import { IconTile } from '../../components/IconTile/IconTile';
import { Notice } from '../../components/Notice/Notice';
import { OwnerAvatar } from '../../components/Owner/OwnerAvatar';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import type { Person } from '../../domain/household/entities';
import { hasMultiplePeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectHoldings, selectPeople } from '../../store/selectors';
import { OwnerRow } from './OwnerRow';
import { PersonSheet } from './PersonSheet';
import { RemovePersonSheet } from './RemovePersonSheet';

type OpenSheet =
  | { type: 'add' | 'assignmentOffer' }
  | { type: 'edit' | 'remove'; person: Person };

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const people = useAppSelector(selectPeople);
  const hasOpenHoldings = useAppSelector(state =>
    selectHoldings(state).some(holding => !holding.archived),
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [firstPerson] = people;
  const closeSheet = () => setSheet(null);
  const openAddSheet = () => setSheet({ type: 'add' });

  function handleAdded() {
    const isSecondPerson = people.length === 1;
    setSheet(
      isSecondPerson && hasOpenHoldings ? { type: 'assignmentOffer' } : null,
    );
  }

  function openAssignOwners() {
    closeSheet();
    navigation.navigate('AssignOwners');
  }

  function renderSheet() {
    switch (sheet?.type) {
      case 'add':
        return <PersonSheet onSaved={handleAdded} onClose={closeSheet} />;
      case 'edit':
        return (
          <PersonSheet
            person={sheet.person}
            onSaved={closeSheet}
            onRemove={() => setSheet({ ...sheet, type: 'remove' })}
            onClose={closeSheet}
          />
        );
      case 'remove':
        return <RemovePersonSheet person={sheet.person} onClose={closeSheet} />;
      case 'assignmentOffer':
        return (
          <ConfirmationSheet
            title="Who owns what?"
            message="Every holding is joint for now. Choose an owner for those that belong to one person."
            confirmLabel="Assign owners"
            cancelLabel="Not now"
            onConfirm={openAssignOwners}
            onClose={closeSheet}
          />
        );
      default:
        return null;
    }
  }

  function renderContent() {
    if (!firstPerson) {
      return (
        <Card>
          <StatusMessage
            icon="user-group"
            title="Add yourself first"
            message="Then add the rest of your household, and see who owns what inside shared accounts.">
            <Button label="Add yourself" onPress={openAddSheet} />
          </StatusMessage>
        </Card>
      );
    }
    if (!hasMultiplePeople(people)) {
      return (
        <>
          <RowGroup>
            <Row
              leading={<OwnerAvatar person={firstPerson} />}
              title={firstPerson.name}
              hasChevron
              onPress={() => setSheet({ type: 'edit', person: firstPerson })}
            />
          </RowGroup>
          <Notice
            tone="neutral"
            title="Owners appear from two people"
            message="Add someone else, and each holding can belong to one of you or be joint."
          />
        </>
      );
    }
    return (
      <>
        <RowGroup>
          {people.map(person => (
            <OwnerRow
              key={person.id}
              person={person}
              onPress={() => setSheet({ type: 'edit', person })}
            />
          ))}
        </RowGroup>
        {hasOpenHoldings && (
          <RowGroup>
            <OwnerRow person={null} onPress={openAssignOwners} />
            <Row
              leading={<IconTile icon="user-tag" shape="circle" />}
              title="Assign owners"
              hasChevron
              onPress={openAssignOwners}
            />
          </RowGroup>
        )}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="People" />}
      floatingButton={
        firstPerson && <AddButton label="Add person" onPress={openAddSheet} />
      }
      sheet={renderSheet()}>
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
