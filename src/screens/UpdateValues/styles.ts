import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../styles/tokens';

const MIN_CHARACTER_COUNT = 9;
const CHARACTER_WIDTH = 11;
const FIELD_PADDING = 26;

/** Grows with the number, so that a long one is never cut off. */
export function getFieldWidth(characterCount: number, fontScale: number) {
  const count = Math.max(characterCount, MIN_CHARACTER_COUNT);
  return count * CHARACTER_WIDTH * fontScale + FIELD_PADDING;
}

export const styles = StyleSheet.create({
  row: { paddingVertical: 10, gap: SPACING.xs },
  // A field that would squeeze the name moves to its own line.
  mainLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  field: { maxWidth: '100%', marginLeft: 'auto' },
  input: { textAlign: 'right' },
  details: { gap: SPACING.md, paddingBottom: SPACING.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  toolbarAmount: { flexGrow: 1 },
});
