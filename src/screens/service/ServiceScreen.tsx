import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components';
import {useHasRole} from '../../context/ShopProfileContext';
import {SPACING} from '../../theme';
import {TradeInListScreen} from '../tradeIn/TradeInListScreen';
import {ClaimListScreen} from '../warranty/ClaimListScreen';

const SECTIONS = ['warranty', 'tradeIn'] as const;

export function ServiceScreen(): ReactNode {
  const {t} = useTranslation();
  const canHandleClaims = useHasRole('service_desk');
  const canBuy = useHasRole('buyer');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('warranty');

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
            onChange={setSection}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionSwitch: {paddingTop: SPACING.md},
});
