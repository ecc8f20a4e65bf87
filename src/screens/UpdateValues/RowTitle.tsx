import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { OwnerChip } from '../../components/Owner/OwnerChip';
import { useOwner } from '../../components/Owner/useOwner';
import { Touchable } from '../../components/Touchable/Touchable';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import type { DraftEvaluation } from '../../domain/bulkUpdate/evaluateDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { rowToggled } from '../../store/bulkUpdate/bulkUpdateSlice';
import { describeRowStatus } from './rowTexts';
import { getMinNameWidth, styles } from './styles';

interface RowTitleProps {
  item: HoldingListItem;
  evaluation: DraftEvaluation;
  isExpanded: boolean;
}

/** The name and status of a row. Pressing it expands or collapses the row. */
export function RowTitle({
  item: { figures, isNameAmbiguous },
  evaluation,
  isExpanded,
}: RowTitleProps) {
  const { id, name, ownerPersonId } = figures.holding;
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const owner = useOwner(ownerPersonId);
  const { unitsText, text, color } = describeRowStatus(
    figures,
    evaluation,
    useFormatters(),
  );
  const spokenName = isNameAmbiguous && owner ? `${name}, ${owner.name}` : name;

  return (
    <Touchable
      aria-expanded={isExpanded}
      aria-label={`${spokenName}, ${unitsText ? `${unitsText} ${text}` : text}`}
      onPress={() => dispatch(rowToggled(id))}
      style={[styles.titles, { flexBasis: getMinNameWidth(name, fontScale) }]}>
      <View style={styles.titleLine}>
        <AppText variant="row" style={styles.name}>
          {name}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={9}
          color="textSecondary"
        />
      </View>
      {isNameAmbiguous && <OwnerChip ownerPersonId={ownerPersonId} />}
      <View style={styles.statusLine}>
        {unitsText && (
          <AppText variant="caption" color="textSecondary">
            {unitsText}
          </AppText>
        )}
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}
