import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import type { ThemeColor } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

export interface FigureLineProps {
  title: string;
  /** Quiet text after the title, such as a percentage. */
  note?: string;
  figure: string;
  figureColor?: ThemeColor;
  isEmphasized?: boolean;
}

/** A title and its figure, which moves to its own line when both do not fit. */
export function FigureLine({
  title,
  note,
  figure,
  figureColor,
  isEmphasized = false,
}: FigureLineProps) {
  return (
    <View style={styles.line}>
      <AppText variant={isEmphasized ? 'amount' : 'row'} style={styles.title}>
        {title}
      </AppText>
      {note !== undefined && <AppText color="textSecondary">{note}</AppText>}
      <AppText
        variant={isEmphasized ? 'heading' : 'amount'}
        color={figureColor}
        align="right"
        style={styles.figure}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  figure: { marginLeft: 'auto', flexShrink: 1 },
});
