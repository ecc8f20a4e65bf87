import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { ColorDot } from '../ColorDot/ColorDot';
import { useStyles } from './styles';
import { useOwner } from './useOwner';

interface OwnerChipProps {
  ownerPersonId: string | null;
  isOnHeader?: boolean;
}

/** Renders nothing in a household of fewer than two people. */
export function OwnerChip({
  ownerPersonId,
  isOnHeader = false,
}: OwnerChipProps) {
  const styles = useStyles();
  const owner = useOwner(ownerPersonId);
  if (!owner) {
    return null;
  }
  return (
    <View style={[styles.chip, isOnHeader && styles.headerChip]}>
      <ColorDot color={owner.color} />
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        style={styles.chipLabel}>
        {owner.name}
      </AppText>
    </View>
  );
}
