import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ThemeColor } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { useStyles } from './styles';

const LONG_TITLE_LENGTH = 28;

export interface RowContentProps {
  title: string;
  titleColor?: ThemeColor;
  /** A string is styled as a caption. */
  subtitle?: ReactNode;
  /** A small icon before the title. */
  icon?: IconName;
  /** A tile or avatar before the title. */
  leading?: ReactNode;
  /** A bold figure on the right. */
  amount?: string;
  amountColor?: ThemeColor;
  /** A caption under `amount`. */
  detail?: string;
  detailColor?: ThemeColor;
  /** Quiet text on the right, such as the current choice of a setting. */
  value?: string;
  trailing?: ReactNode;
}

export function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  amount,
  amountColor,
  detail,
  detailColor = 'textSecondary',
  value,
  trailing,
}: RowContentProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minTitleWidth = title.length > LONG_TITLE_LENGTH ? 148 : 88;
  return (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={titleColor ?? 'textSecondary'} />
        </View>
      )}
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: minTitleWidth * fontScale }]}>
          <AppText variant="row" color={titleColor}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {(amount ?? detail ?? value) !== undefined && (
          <View style={styles.figures}>
            {value !== undefined && (
              <AppText color="textSecondary" align="right">
                {value}
              </AppText>
            )}
            {amount !== undefined && (
              <AppText variant="amount" color={amountColor} align="right">
                {amount}
              </AppText>
            )}
            {detail !== undefined && (
              <AppText variant="caption" color={detailColor} align="right">
                {detail}
              </AppText>
            )}
          </View>
        )}
      </View>
      {trailing}
    </>
  );
}

/** Returns what a screen reader says for a row whose texts are strings. */
export function describeRow({
  title,
  subtitle,
  value,
  amount,
  detail,
}: RowContentProps): string {
  return [title, subtitle, value, amount, detail]
    .filter(part => typeof part === 'string' && part !== '')
    .join(', ');
}
