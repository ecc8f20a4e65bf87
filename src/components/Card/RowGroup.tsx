import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupLabel } from './GroupLabel';
import { useStyles } from './styles';

interface RowGroupProps {
  children: ReactNode;
  label?: string;
  /** Shown opposite `label`, such as a subtotal. */
  labelValue?: string;
  /** `plain` has the dividers and no card, for use in a sheet or a Card. */
  variant?: 'card' | 'plain';
}

/** A card of rows with dividers. Use CardSegment in a virtualised list. */
export function RowGroup({
  children,
  label,
  labelValue,
  variant = 'card',
}: RowGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View>
      {label !== undefined && <GroupLabel label={label} value={labelValue} />}
      <View style={variant === 'card' && [styles.card, styles.rows]}>
        {rows.flatMap((row, index) =>
          index === 0
            ? [row]
            : [<View key={index} style={styles.divider} />, row],
        )}
      </View>
    </View>
  );
}
