import { useController, useWatch } from 'react-hook-form';
import { RowGroup } from '../../components/Card/RowGroup';
import { Chip, ChipGroup } from '../../components/Chip/Chip';
import { Field } from '../../components/Field/Field';
import { Notice } from '../../components/Notice/Notice';
import { Row } from '../../components/Row/Row';
import { SwitchRow } from '../../components/Row/SwitchRow';
import { hasMultiplePeople } from '../../domain/household/household';
import {
  describeAccountFilter,
  describeTypeFilter,
} from '../../domain/views/describeViewFilter';
import { useAppSelector } from '../../hooks/useStore';
import { selectHousehold } from '../../store/selectors';
import { toggleItem, useMatchSummary, type ViewFormProps } from './viewForm';

export type FilterSheetName = 'accounts' | 'accountTypes';

interface FilterFieldsProps extends ViewFormProps {
  onOpenSheet: (name: FilterSheetName) => void;
}

export function FilterFields({ control, onOpenSheet }: FilterFieldsProps) {
  const { people, accounts, holdings } = useAppSelector(selectHousehold);
  const personIds = useController({ control, name: 'personIds' }).field;
  const includeJoint = useController({ control, name: 'includeJoint' }).field;
  const [accountIds, accountTypes] = useWatch({
    control,
    name: ['accountIds', 'accountTypes'],
  });
  const { openHoldingCount } = useMatchSummary(control);
  const canFilterByPerson = hasMultiplePeople(people);
  const matchesEveryOwner = personIds.value.length === 0;

  return (
    <>
      {canFilterByPerson && (
        <Field
          label="People"
          hint={matchesEveryOwner ? 'Everyone, until you choose.' : undefined}>
          <ChipGroup>
            {people.map(({ id, name, color }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                dotColor={color}
                isSelected={personIds.value.includes(id)}
                onPress={() =>
                  personIds.onChange(toggleItem(personIds.value, id))
                }
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <RowGroup>
        {canFilterByPerson && (
          <SwitchRow
            title="Include joint holdings"
            isOn={matchesEveryOwner || includeJoint.value}
            isDisabled={matchesEveryOwner}
            onChange={includeJoint.onChange}
          />
        )}
        {accounts.length > 0 && (
          <Row
            title="Accounts"
            value={describeAccountFilter(accounts, accountIds) || 'All'}
            hasChevron
            onPress={() => onOpenSheet('accounts')}
          />
        )}
        <Row
          title="Account types"
          value={describeTypeFilter(accountTypes) || 'All'}
          hasChevron
          onPress={() => onOpenSheet('accountTypes')}
        />
      </RowGroup>
      {openHoldingCount === 0 && holdings.length > 0 && (
        <Notice
          title="Nothing matches these filters"
          message="A holding has to match all of them. You can still save the view and fill it later."
        />
      )}
    </>
  );
}
