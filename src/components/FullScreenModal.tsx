import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../theme';
import {AppModal} from './AppModal';
import {IconButton} from './IconButton';
import {ScreenHeader} from './ScreenHeader';

interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function FullScreenModal({title, onClose, children}: FullScreenModalProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal onClose={onClose}>
      <View style={[styles.container, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
        <ScreenHeader
          title={title}
          actions={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        {children}
      </View>
    </AppModal>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {flex: 1, backgroundColor: colors.surface},
}));
