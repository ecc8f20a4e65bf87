import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip/Chip';
import { HoldingListSegment } from '../../components/HoldingListSegment/HoldingListSegment';
import { JOINT_OWNER } from '../../components/Owner/useOwner';
import { Row } from '../../components/Row/Row';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectPeople } from '../../store/selectors';
import { SPACING } from '../../styles/tokens';

interface AssignmentRowProps {
  item: HoldingListItem;
  ownerPersonId: string | null;
  onChange: (holdingId: string, ownerPersonId: string | null) => void;
}

export const AssignmentRow = memo(function AssignmentRowContent({
  item,
  ownerPersonId,
  onChange,
}: AssignmentRowProps) {
  const { formatMoney } = useFormatters();
  const people = useAppSelector(selectPeople);
  const { holding, value } = item.figures;

  return (
    <HoldingListSegment item={item}>
      <Row title={holding.name} amount={formatMoney(value)} />
      <View role="radiogroup" style={styles.owners}>
        <ChipGroup>
          {[...people, JOINT_OWNER].map(({ id, name }) => (
            <Chip
              key={id ?? name}
              label={name}
              accessibilityLabel={`${holding.name}: ${name}`}
              isSelected={id === ownerPersonId}
              onPress={() => onChange(holding.id, id)}
            />
          ))}
        </ChipGroup>
      </View>
    </HoldingListSegment>
  );
});

const styles = StyleSheet.create({
  owners: { marginTop: -SPACING.xs, paddingBottom: SPACING.lg },
});
