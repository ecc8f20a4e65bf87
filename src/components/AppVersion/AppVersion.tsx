import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Logo } from '../Logo/Logo';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../styles/tokens';

export function AppVersion() {
  const { appVersion } = useServices();
  return (
    <View style={styles.container}>
      <Logo size={32} />
      <AppText variant="caption" color="textSecondary">
        Kinworth {appVersion}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
});
