import { View } from 'react-native';
import type { Person } from '../../domain/household/entities';
import { BRAND, JOINT_COLOR } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

interface OwnerAvatarProps {
  /** Null is joint. */
  person: Pick<Person, 'name' | 'color'> | null;
}

export function OwnerAvatar({ person }: OwnerAvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor: person?.color ?? JOINT_COLOR },
      ]}>
      {person ? (
        <AppText
          variant="amount"
          allowFontScaling={false}
          style={styles.initial}>
          {Array.from(person.name)[0]?.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="user-group" size={14} customColor={BRAND.ink} />
      )}
    </View>
  );
}
