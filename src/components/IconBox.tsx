import {isBuiltInCategory, type BuiltInCategory, type ProductCategory} from '@torit/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONE_COLOR_NAMES, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

const CATEGORY_ICONS: Record<BuiltInCategory, IconName> = {
  phone: 'phone-portrait-outline',
  laptop: 'laptop-outline',
  tablet: 'tablet-portrait-outline',
  audio: 'headset-outline',
  wearable: 'watch-outline',
  charger: 'battery-charging-outline',
  accessory: 'flash-outline',
  other: 'cube-outline',
};

export function getCategoryIcon(category: ProductCategory): IconName {
  return CATEGORY_ICONS[isBuiltInCategory(category) ? category : 'other'];
}

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({icon, tone = 'accent', size = 40}: IconBoxProps): ReactNode {
  const {colors} = useTheme();
  const {text, tint} = TONE_COLOR_NAMES[tone];
  return (
    <View
      style={[
        styles.box,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tint]},
      ]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
