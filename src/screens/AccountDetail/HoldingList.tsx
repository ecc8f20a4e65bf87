import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card/CardSegment';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectScopeHoldings,
  type Scope,
} from '../../store/figures/figureSelectors';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { HoldingRow } from './HoldingRow';

/** About one screen under the header. A larger batch delays the next tap. */
const ROWS_PER_RENDER = 7;

interface HoldingListProps {
  scope: Scope;
  /** Lists the closed holdings instead of the open ones. */
  isArchived: boolean;
  /** Scrolls above `header`, from edge to edge. */
  summary?: ReactNode;
  header: ReactNode;
  footer?: ReactNode;
}

export function HoldingList({
  scope,
  isArchived,
  summary,
  header,
  footer,
}: HoldingListProps) {
  const { paddingBottom } = useScreenContentStyle();
  const rows = useAppSelector(state =>
    selectScopeHoldings(state, scope),
  ).filter(({ holding }) => holding.archived === isArchived);

  return (
    <FlatList
      data={rows}
      initialNumToRender={ROWS_PER_RENDER}
      maxToRenderPerBatch={ROWS_PER_RENDER}
      windowSize={5}
      keyExtractor={({ holding }) => holding.id}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          {summary}
          <View style={[styles.margins, styles.header]}>{header}</View>
        </>
      }
      renderItem={({ item, index }) => (
        <View
          style={[styles.margins, index === rows.length - 1 && styles.lastRow]}>
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <HoldingRow figures={item} />
          </CardSegment>
        </View>
      )}
      ListFooterComponent={
        <View style={[styles.margins, styles.footer]}>{footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  header: {
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  lastRow: { paddingBottom: SPACING.lg },
  footer: { gap: SPACING.lg },
});
