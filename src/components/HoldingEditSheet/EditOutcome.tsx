import { View } from 'react-native';
import { describeRefusal } from '../../domain/holdings/describeRefusal';
import { previewEdit } from '../../domain/holdings/previewEdit';
import { isRefusal, type EditResult } from '../../domain/holdings/refusal';
import { useFormatters } from '../../hooks/useFormatters';
import type { HoldingSnapshot } from '../../hooks/useHoldingEdit';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { getSignColor } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Notice } from '../Notice/Notice';
import { useStyles } from './styles';

interface EditOutcomeProps {
  snapshot: HoldingSnapshot;
  /** Undefined while the form is incomplete. */
  result: EditResult | undefined;
  hasUnansweredQuestion?: boolean;
}

/** Today's value and gain after the edit, or the reason why it is refused. */
export function EditOutcome({
  snapshot: { household, holding, kind },
  result,
  hasUnansweredQuestion = false,
}: EditOutcomeProps) {
  const styles = useStyles();
  const { formatDate, formatMoney, formatSignedMoney } = useFormatters();
  const today = useAppSelector(selectToday);

  if (result && isRefusal(result)) {
    return (
      <Notice tone="negative" message={describeRefusal(result, formatDate)} />
    );
  }

  const preview = result && previewEdit(household, holding.id, result, today);
  const label = kind === 'loan' ? 'Owed today' : 'Value today';
  const amount = preview ? formatMoney(preview.value) : '—';
  const gain = preview?.gain ?? null;
  const gainText = `Gain ${gain === null ? '—' : formatSignedMoney(gain)}`;
  const caption = hasUnansweredQuestion
    ? 'Answer the question first'
    : gainText;
  const hasCaption = kind === 'investment';

  return (
    <View
      accessible
      aria-label={`${label}, ${amount}${hasCaption ? `, ${caption}` : ''}`}
      style={styles.outcome}>
      <View>
        <AppText color="textSecondary">{label}</AppText>
        {hasCaption && (
          <AppText variant="captionStrong" color={getSignColor(gain ?? 0)}>
            {caption}
          </AppText>
        )}
      </View>
      <AppText variant="heading" style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}
