import { View } from 'react-native';
import {
  getDayOfMonth,
  type CalendarDate,
} from '../../domain/dates/calendarDate';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface DateTileProps {
  date: CalendarDate;
  isHighlighted?: boolean;
}

export function DateTile({ date, isHighlighted = false }: DateTileProps) {
  const styles = useStyles();
  const { formatMonth } = useFormatters();
  const color = isHighlighted ? 'onPrimaryAccent' : 'text';
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <AppText variant="captionStrong" color={color} style={styles.month}>
        {formatMonth(date)}
      </AppText>
      <AppText variant="amount" color={color}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}
