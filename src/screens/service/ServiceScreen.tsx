import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components';
import {useHasRole} from '../../context/ShopProfileContext';
import type {TabParamList} from '../../navigation/types';
import {SPACING} from '../../theme';
import {TradeInListScreen} from '../tradeIn/TradeInListScreen';
import {ClaimListScreen} from '../warranty/ClaimListScreen';

const SECTIONS = ['warranty', 'tradeIn'] as const;

export function ServiceScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Service'>): ReactNode {
  const {t} = useTranslation();
  const canHandleClaims = useHasRole('service_desk');
  const canBuy = useHasRole('buyer');
  const section = route.params?.section ?? 'warranty';

  if (!canBuy) {
    return <ClaimListScreen />;
  }
  if (!canHandleClaims) {
    return <TradeInListScreen />;
  }
  const ListScreen = section === 'warranty' ? ClaimListScreen : TradeInListScreen;
  return (
    <ListScreen
      sectionSwitch={
        <View style={styles.sectionSwitch}>
          <SegmentedControl
            label={t('common.tabs.Service')}
            options={SECTIONS.map(value => ({value, label: t(`${value}.title`)}))}
            value={section}
            onChange={value => navigation.setParams({section: value})}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionSwitch: {paddingTop: SPACING.md},
});
