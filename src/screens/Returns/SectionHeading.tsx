import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { SPACING } from '../../styles/tokens';

interface SectionHeadingProps {
  title: string;
  explanation: string;
}

export function SectionHeading({ title, explanation }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <SectionTitle title={title} />
      <AppText color="textSecondary">{explanation}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.md },
});
