import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, Row, Touchable} from '../../../components';
import {useListHeldCartsQuery} from '../../../features/cartApi';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';
import {HeldCartsSheet} from './HeldCartsSheet';

/** Opens the held carts. It renders nothing while none is held. */
export function HeldCartsChip(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {data: heldCarts = []} = useListHeldCartsQuery();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('cart.held.chip', {cartCount: heldCarts.length});
  return (
    <>
      {heldCarts.length > 0 && (
        <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.touchTarget}>
          <Row gap="xs" style={styles.chip}>
            <Icon name="pause-circle" size={20} color="warningText" />
            <AppText size="small" isBold color="warningText">
              {label}
            </AppText>
          </Row>
        </Touchable>
      )}
      {isOpen && <HeldCartsSheet heldCarts={heldCarts} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.sheet,
    backgroundColor: colors.warningTint,
  },
}));
