import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {useTheme} from '../../theme';

export function ThemedNavigationContainer({children}: PropsWithChildren): ReactNode {
  const {isDark, colors} = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background: colors.screenBackground}};
  }, [isDark, colors]);
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
