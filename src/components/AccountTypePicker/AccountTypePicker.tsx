import { useWindowDimensions, View } from 'react-native';
import { ACCOUNT_TYPE_LABELS } from '../../domain/formatting/textFormatters';
import {
  ACCOUNT_TYPES,
  type AccountType,
} from '../../domain/household/entities';
import { ACCOUNT_TYPE_TINTS, applyOpacity } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook, useTheme } from '../../styles/useTheme';
import { AccountTypeTile } from '../AccountTypeTile/AccountTypeTile';
import { AppText } from '../AppText/AppText';
import { Field } from '../Field/Field';
import { Touchable } from '../Touchable/Touchable';

/** Above this text scale, four labels no longer fit in a row. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

interface AccountTypePickerProps {
  value: AccountType;
  allowedTypes: readonly AccountType[];
  onChange: (type: AccountType) => void;
}

function getHint(value: AccountType, isRestricted: boolean) {
  if (value !== 'loan') {
    return isRestricted
      ? 'An account with holdings can’t become a loan.'
      : undefined;
  }
  return isRestricted
    ? 'A loan account with holdings can’t change its type.'
    : 'What you owe is taken off your total.';
}

export function AccountTypePicker({
  value,
  allowedTypes,
  onChange,
}: AccountTypePickerProps) {
  const styles = useStyles();
  const { accountTypeColors } = useTheme();
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE;
  const selectedStyle = {
    borderWidth: 2,
    borderColor: accountTypeColors[value],
    backgroundColor: applyOpacity(ACCOUNT_TYPE_TINTS[value], 0.14),
    paddingVertical: SPACING.md - 1,
  };

  return (
    <Field
      label="Type"
      hint={getHint(value, allowedTypes.length < ACCOUNT_TYPES.length)}>
      <View role="radiogroup" aria-label="Type" style={styles.grid}>
        {ACCOUNT_TYPES.map(type => (
          <View
            key={type}
            style={[styles.cell, hasLargeText && styles.wideCell]}>
            <Touchable
              role="radio"
              aria-checked={type === value}
              aria-label={ACCOUNT_TYPE_LABELS[type].singular}
              disabled={!allowedTypes.includes(type)}
              onPress={() => onChange(type)}
              style={[styles.option, type === value && selectedStyle]}>
              <AccountTypeTile type={type} />
              <AppText variant="captionStrong">
                {ACCOUNT_TYPE_LABELS[type].singular}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
