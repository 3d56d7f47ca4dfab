import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTheme} from '../../theme';

export function ThemedNavigationContainer(props: NavigationContainerProps): ReactNode {
  const {isDark, colors} = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background: colors.screenBackground}};
  }, [isDark, colors]);
  return <NavigationContainer {...props} theme={navigationTheme} />;
}
