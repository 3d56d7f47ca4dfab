import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../components';
import {createStylesHook} from '../../theme';

export function LaunchScreen(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.screen}>
      <Logo />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.screenBackground,
  },
}));
