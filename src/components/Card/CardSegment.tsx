import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list that looks like a RowGroup. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}
