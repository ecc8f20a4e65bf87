import { useWindowDimensions } from 'react-native';
import { OwnerAvatar } from '../../components/Owner/OwnerAvatar';
import { JOINT_OWNER } from '../../components/Owner/useOwner';
import { Row } from '../../components/Row/Row';
import { formatCount } from '../../domain/formatting/textFormatters';
import type { Person } from '../../domain/household/entities';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectOwnerSummary } from '../../store/figures/selectOwnerSummary';

/** A narrower screen needs the room for the total. */
const MIN_WIDTH_FOR_CHEVRON = 360;

interface OwnerRowProps {
  /** Null is joint. */
  person: Person | null;
  onPress: () => void;
}

export function OwnerRow({ person, onPress }: OwnerRowProps) {
  const { formatMoney } = useFormatters();
  const { width } = useWindowDimensions();
  const { id, name } = person ?? JOINT_OWNER;
  const { total, openHoldingCount } = useAppSelector(state =>
    selectOwnerSummary(state, id),
  );
  return (
    <Row
      leading={<OwnerAvatar person={person} />}
      title={name}
      subtitle={
        openHoldingCount === 0
          ? 'No holdings'
          : formatCount(openHoldingCount, 'holding')
      }
      amount={formatMoney(total)}
      hasChevron={width >= MIN_WIDTH_FOR_CHEVRON}
      onPress={onPress}
    />
  );
}
