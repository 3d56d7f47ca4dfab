import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {createStylesHook, RADII, SPACING} from '../../theme';
import {SwitchStaffSheet} from './SwitchStaffSheet';

/** The end of the tab bar: shows who is working, and opens the list of the others. */
export function ActiveStaffButton(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name} = useShopProfile().staff;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('pin.switchButton', {name})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <View style={styles.avatar}>
          <Icon name="person" size={18} color="textOnFill" />
        </View>
        <AppText size="caption" numberOfLines={1}>
          {name}
        </AppText>
      </Touchable>
      {isSheetOpen && <SwitchStaffSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flex: 1,
    maxWidth: 180,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  avatar: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.accentFill,
  },
}));
