import type { Person } from '../../domain/household/entities';
import { hasMultiplePeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import { selectPeople } from '../../store/selectors';
import { Chip, ChipGroup } from '../Chip/Chip';
import { Field } from '../Field/Field';
import { JOINT_OWNER } from './useOwner';

interface OwnerPickerProps {
  /** Null is joint. */
  value: string | null;
  onChange: (ownerPersonId: string | null) => void;
  label?: string;
  /** Defaults to the stored people. */
  people?: readonly Person[];
}

/** Renders nothing in a household of fewer than two people. */
export function OwnerPicker({
  value,
  onChange,
  label = 'Owner',
  people: offeredPeople,
}: OwnerPickerProps) {
  const people = useAppSelector(state => offeredPeople ?? selectPeople(state));
  if (!hasMultiplePeople(people)) {
    return null;
  }
  return (
    <Field label={label}>
      <ChipGroup>
        {[...people, JOINT_OWNER].map(({ id, name, color }) => (
          <Chip
            key={id ?? name}
            label={name}
            dotColor={color}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
