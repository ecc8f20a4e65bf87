import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectPreferences } from '../../store/selectors';
import { THEMES } from '../../styles/theme';
import { ThemeContext } from '../../styles/useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { setAppearance } = useServices();
  const appearance = useAppSelector(
    state => selectPreferences(state).appearance,
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setAppearance(appearance), [setAppearance, appearance]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
