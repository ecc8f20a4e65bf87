import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { formatCount } from '../../domain/formatting/textFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectSummary, type Scope } from '../../store/figures/figureSelectors';
import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

interface ViewFilterNoticeProps {
  scope: Scope;
  countName: 'openHoldingCount' | 'closedHoldingCount';
  onShowAll: () => void;
}

/** Renders nothing when the view hides none of the account's holdings. */
export function ViewFilterNotice({
  scope,
  countName,
  onShowAll,
}: ViewFilterNoticeProps) {
  const styles = useStyles();
  const visibleCount = useAppSelector(
    state => selectSummary(state, scope)[countName],
  );
  const totalCount = useAppSelector(
    state => selectSummary(state, { accountId: scope.accountId })[countName],
  );
  if (visibleCount === totalCount) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="filter" size={12} color="textSecondary" />
      <AppText style={styles.message}>
        {`${visibleCount} of ${formatCount(totalCount, 'holding')} in this view`}
      </AppText>
      <Button
        label="Show all"
        variant="secondary"
        shape="pill"
        onPress={onShowAll}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
  message: { flex: 1 },
}));
