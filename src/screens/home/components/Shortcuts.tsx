import {hasRole, type Role} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, Row, Touchable, type IconName} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {home} from '../../../i18n/messages';
import {createStylesHook, RADII, SPACING} from '../../../theme';

interface Shortcut {
  routeName: keyof typeof home.en.shortcuts;
  icon: IconName;
  role: Role;
}

const COUNTER_SHORTCUTS: Shortcut[] = [
  {routeName: 'History', icon: 'receipt-outline', role: 'cashier'},
  {routeName: 'EmiPlans', icon: 'calendar-outline', role: 'cashier'},
  {routeName: 'Reports', icon: 'bar-chart-outline', role: 'owner'},
];

/** Shown to staff who can open none of `COUNTER_SHORTCUTS`. */
const BACK_OFFICE_SHORTCUTS: Shortcut[] = [
  {routeName: 'ReceiveStock', icon: 'download-outline', role: 'stock_clerk'},
  {routeName: 'ProductForm', icon: 'add-circle-outline', role: 'stock_clerk'},
  {routeName: 'ClaimIntake', icon: 'shield-checkmark-outline', role: 'service_desk'},
  {routeName: 'TradeInIntake', icon: 'swap-horizontal-outline', role: 'buyer'},
];

export function Shortcuts(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const {roles} = useShopProfile().staff;
  const shortcuts = hasRole(roles, 'cashier') ? COUNTER_SHORTCUTS : BACK_OFFICE_SHORTCUTS;
  return (
    <Row gap="sm" isWrapping style={styles.row}>
      {shortcuts
        .filter(({role}) => hasRole(roles, role))
        .map(({routeName, icon}) => (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.shortcut}>
            <Icon name={icon} size={24} color="accentText" />
            <AppText size="small" isBold align="center">
              {t(`home.shortcuts.${routeName}`)}
            </AppText>
          </Touchable>
        ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {alignItems: 'stretch'},
  shortcut: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
