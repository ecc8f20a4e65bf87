import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';

/** Marks an old valuation. `label` gives its age, such as `5 months ago`. */
export function StaleMarker({ label }: { label: string }) {
  return (
    <View style={styles.marker}>
      <Icon name="clock" size={10} color="warning" />
      <AppText variant="caption" color="warning" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
