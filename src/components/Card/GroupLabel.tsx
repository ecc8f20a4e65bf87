import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface GroupLabelProps {
  label: string;
  value?: string;
}

/** The small heading above a card of rows. */
export function GroupLabel({ label, value }: GroupLabelProps) {
  const styles = useStyles();
  return (
    <View style={styles.groupLabel}>
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.groupLabelText}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      )}
    </View>
  );
}
