import { View } from 'react-native';
import { Logo } from '../../components/Logo/Logo';
import { useStyles } from './styles';

/** Looks like the native launch screen. */
export function LaunchCover() {
  const styles = useStyles();
  return (
    <View accessible aria-label="Kinworth" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}
