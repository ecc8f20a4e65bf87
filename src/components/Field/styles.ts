import { createStylesHook } from '../../styles/useTheme';
import { FONT, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../styles/tokens';

const BOX_PADDING = 14;

export const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  shrink: { flexShrink: 1 },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: BOX_PADDING,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactBox: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md },
  // The inset shadow thickens the border without moving the content.
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalidBox: {
    borderColor: colors.negative,
    boxShadow: `inset 0 0 0 1px ${colors.negative}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT.regular,
    fontSize: TYPOGRAPHY.input.fontSize,
    color: colors.text,
  },
  compactInput: { minHeight: SIZE.touchTarget, paddingVertical: SPACING.sm },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
  pickerButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  pickerText: { flex: 1 },
  trailingButton: { marginRight: -BOX_PADDING },
}));
