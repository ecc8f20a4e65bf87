import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';

interface SectionTitleProps {
  title: string;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    accessibilityLabel?: string;
  };
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="subtle" shape="pill" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the title closer to its section than to the last.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
});
