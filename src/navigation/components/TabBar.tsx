import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {memo, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {ActiveStaffButton} from '../../screens/pin/ActiveStaffButton';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import type {TabParamList} from '../types';

const TAB_ICONS = {Home: 'home', Sell: 'cart', Inventory: 'cube', Service: 'construct'} as const;

interface TabButtonProps {
  tabName: keyof TabParamList;
  isSelected: boolean;
  onSelect(tabName: keyof TabParamList): void;
}

function TabButtonView({tabName, isSelected, onSelect}: TabButtonProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(tabName)}
      style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={isSelected ? TAB_ICONS[tabName] : `${TAB_ICONS[tabName]}-outline`}
          color={color}
        />
      </View>
      <AppText size="caption" isBold={isSelected} color={color} numberOfLines={1}>
        {t(`common.tabs.${tabName}`)}
      </AppText>
    </Touchable>
  );
}

// A change of the navigation state renders only the tabs whose selection changes.
const TabButton = memo(TabButtonView);
const MemoizedStaffButton = memo(ActiveStaffButton);

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={[styles.tabList, {flex: state.routes.length}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tabName={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
      <MemoizedStaffButton />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tabList: {flexDirection: 'row', justifyContent: 'center'},
  // Each width follows its label, so that the longest one fits at a large font scale.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 180,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.accentTint},
}));
