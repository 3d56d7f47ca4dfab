import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Screen, ScreenHeader} from '../../components';
import {createStylesHook, TABLET_MIN_WIDTH} from '../../theme';
import {CartPanel} from '../cart/components/CartPanel';
import {HoldCartButton} from '../cart/components/HoldCartButton';
import {SellPane} from './components/SellPane';

const CART_PANEL_WIDTH = 360;

export function SellScreen(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  return (
    <Screen isScrollable={false} isFullWidth>
      <View style={styles.panes}>
        <SellPane width={isTablet ? width - CART_PANEL_WIDTH : width} showsCartBar={!isTablet} />
        {isTablet && (
          <View style={styles.cartPane}>
            <ScreenHeader title={t('cart.title')} actions={<HoldCartButton />} />
            <CartPanel />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  cartPane: {width: CART_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.outline},
}));
