import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';

export function ThemedNavigationContainer(props) {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } };
  }, [colorScheme, colors]);
  return <NavigationContainer theme={navigationTheme} {...props} />;
}
