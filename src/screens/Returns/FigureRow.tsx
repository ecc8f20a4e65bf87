import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import type { ThemeColor } from '../../styles/theme';
import { SIZE, SPACING } from '../../styles/tokens';

interface FigureRowProps {
  title: string;
  figure: string;
  figureColor?: ThemeColor;
  explanation: string;
  isEmphasized?: boolean;
}

/** A figure with its explanation at full width underneath. */
export function FigureRow({
  title,
  figure,
  figureColor,
  explanation,
  isEmphasized = false,
}: FigureRowProps) {
  return (
    <View
      accessible
      aria-label={`${title}, ${figure}. ${explanation}`}
      style={styles.row}>
      <View style={styles.line}>
        <AppText variant={isEmphasized ? 'amount' : 'row'}>{title}</AppText>
        <AppText
          variant={isEmphasized ? 'heading' : 'amount'}
          color={figureColor}
          align="right"
          style={styles.figure}>
          {figure}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, paddingVertical: 10, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  figure: { marginLeft: 'auto', flexShrink: 1 },
});
