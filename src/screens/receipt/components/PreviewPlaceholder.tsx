import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook, RADII, SPACING} from '../../../theme';

/** A skeleton in the shape of a page, shown until the preview is ready. */
export function PreviewPlaceholder(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return <View accessible aria-busy aria-label={t('common.loading')} style={styles.page} />;
}

const useStyles = createStylesHook(colors => ({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: 264,
    minHeight: 120,
    marginBottom: SPACING.md,
    borderRadius: RADII.badge,
    backgroundColor: colors.disabledFill,
  },
}));
