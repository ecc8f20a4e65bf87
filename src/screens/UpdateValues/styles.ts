import { StyleSheet, type ScaledSize } from 'react-native';
import { FONT, SIZE, SPACING } from '../../styles/tokens';

const CHARACTER_WIDTH = 11;
const FIELD_PADDING = 26;
const MAX_SHORT_NAME_LENGTH = 24;

/** Grows with the number, so that a long one is never cut off. */
export function getFieldWidth(
  characterCount: number,
  { width, fontScale }: ScaledSize,
): number {
  return Math.max(
    Math.min(width * 0.32, 140),
    characterCount * CHARACTER_WIDTH * fontScale + FIELD_PADDING,
  );
}

/** With less room than this beside it, the field moves under the name. */
export function getMinNameWidth(name: string, fontScale: number): number {
  return (name.length > MAX_SHORT_NAME_LENGTH ? 170 : 104) * fontScale;
}

export const styles = StyleSheet.create({
  viewport: { flex: 1 },
  row: { paddingVertical: 10, gap: SPACING.xs },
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
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
  },
  titleLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1, minWidth: 0 },
  statusLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 3,
  },
  field: { maxWidth: '100%', marginLeft: 'auto' },
  input: { textAlign: 'right' },
  // Sets typed text apart from the last value, which is the placeholder.
  filledInput: { fontFamily: FONT.semiBold },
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
  toolbarButtons: { flexDirection: 'row', gap: SPACING.sm },
  toolbarAmount: { flexGrow: 1 },
});
