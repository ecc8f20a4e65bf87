import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { SPACING } from '../../styles/tokens';
import { CardSegment } from '../Card/CardSegment';
import { GroupLabel } from '../Card/GroupLabel';

interface HoldingListSegmentProps {
  item: HoldingListItem;
  children: ReactNode;
}

/** A holding's part of its account's card, with the account name above the first. */
export function HoldingListSegment({
  item: { figures, isFirstInAccount, isLastInAccount },
  children,
}: HoldingListSegmentProps) {
  return (
    <View style={isFirstInAccount && styles.firstInAccount}>
      {isFirstInAccount && <GroupLabel label={figures.account.name} />}
      <CardSegment isFirst={isFirstInAccount} isLast={isLastInAccount}>
        {children}
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  firstInAccount: { paddingTop: SPACING.lg },
});
