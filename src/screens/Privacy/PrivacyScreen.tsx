import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { AppVersion } from '../../components/AppVersion/AppVersion';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { SPACING } from '../../styles/tokens';

const SECTIONS = [
  {
    icon: 'mobile-screen-button',
    title: 'It stays on this phone',
    text: 'Kinworth has no server and no account. Your data is left out of the phone’s own cloud backup and phone-to-phone transfer, so moving to a new phone needs a Kinworth backup.',
  },
  {
    icon: 'eye-slash',
    title: 'No ads, no tracking',
    text: 'There are no analytics, no crash reports and no links to banks. With backup off, the app does not use the network at all.',
  },
  {
    icon: 'lock',
    title: 'Only you can read a backup',
    text: 'A backup is encrypted on this phone with your passphrase before it goes to your Google Drive. Kinworth sees only the files that it created there. Google’s consent screen also lists your name and email address, which Kinworth does not read.',
  },
  {
    icon: 'file-export',
    title: 'CSV files are not encrypted',
    text: 'Anyone who gets an exported CSV file can read it. A file that you import is read on this phone and sent nowhere.',
  },
] as const;

export function PrivacyScreen() {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <ScreenScrollView>
        {SECTIONS.map(({ icon, title, text }) => (
          <Card key={title}>
            <View style={styles.titleRow}>
              <IconTile icon={icon} tone="positive" />
              <AppText role="heading" variant="button" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
