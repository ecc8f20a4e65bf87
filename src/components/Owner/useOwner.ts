import { findById, hasMultiplePeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import { selectPeople } from '../../store/selectors';
import { JOINT_COLOR } from '../../styles/theme';

export const JOINT_OWNER = { id: null, name: 'Joint', color: JOINT_COLOR };

/** Returns the owner to show, or null in a household of fewer than two people. */
export function useOwner(ownerPersonId: string | null) {
  const people = useAppSelector(selectPeople);
  return hasMultiplePeople(people)
    ? (findById(people, ownerPersonId) ?? JOINT_OWNER)
    : null;
}
