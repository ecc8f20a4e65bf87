import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

export interface FieldLabelProps {
  /** Also the accessibility label of the control. */
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldProps extends FieldLabelProps {
  children: ReactNode;
  isMessageHidden?: boolean;
  ref?: Ref<View>;
}

/** A label above any control, with a hint or an error under it. */
export function Field({
  label,
  isLabelHidden = false,
  isMessageHidden = false,
  isOptional = false,
  hint,
  error,
  children,
  ref,
}: FieldProps) {
  const styles = useStyles();
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.shrink}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="textSecondary">
              optional
            </AppText>
          )}
        </View>
      )}
      {children}
      {message !== undefined && !isMessageHidden && (
        <AppText
          variant="caption"
          color={error === undefined ? 'textSecondary' : 'negative'}>
          {message}
        </AppText>
      )}
    </View>
  );
}
