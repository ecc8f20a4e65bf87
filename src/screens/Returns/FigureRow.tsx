import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { SIZE } from '../../styles/tokens';
import { FigureLine, type FigureLineProps } from './FigureLine';

interface FigureRowProps extends FigureLineProps {
  explanation: string;
}

/** A figure with its explanation at full width underneath. */
export function FigureRow({ explanation, ...line }: FigureRowProps) {
  return (
    <View
      accessible
      aria-label={`${line.title}, ${line.figure}. ${explanation}`}
      style={styles.row}>
      <FigureLine {...line} />
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, paddingVertical: 10, gap: 2 },
});
