import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { Logo } from '../../components/Logo/Logo';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';

const DESTINATIONS = [
  { routeName: 'Views', icon: 'layer-group' },
  { routeName: 'People', icon: 'user-group' },
  { routeName: 'Settings', icon: 'gear' },
] as const;

export function TopBar({ isDisabled }: { isDisabled: boolean }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
      <Logo size={30} />
      <AppText
        role="heading"
        variant="heading"
        allowFontScaling={false}
        style={styles.name}>
        Kinworth
      </AppText>
      <View
        aria-hidden={isDisabled}
        collapsable={false}
        style={[styles.buttons, isDisabled && styles.disabled]}>
        {DESTINATIONS.map(({ routeName, icon }) => (
          <IconButton
            key={routeName}
            icon={icon}
            label={routeName}
            variant="header"
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  name: { flex: 1, marginLeft: SPACING.sm },
  buttons: { flexDirection: 'row', gap: 6 },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
});
