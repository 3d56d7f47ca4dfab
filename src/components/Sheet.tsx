import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../hooks/useBottomInset';
import {createStylesHook, RADII, SPACING} from '../theme';
import {AppModal} from './AppModal';
import {AppText} from './AppText';
import {FormScrollView} from './FormScrollView';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

/** A longer title, such as a laptop's full name, is smaller so that all of it shows. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Fixed below the body and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** False when `children` holds a list, which scrolls itself. */
  isScrollable?: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal per parent, so a second
 * sheet or a scanner that opens over this one must be rendered among its `children`.
 */
export function Sheet({
  title,
  subtitle,
  icon,
  footer,
  isScrollable = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <AppModal onClose={onClose}>
      <View style={[styles.backdrop, {paddingTop: insets.top + SPACING.lg}]}>
        <Touchable
          role="none"
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, {paddingBottom: bottomInset}]}>
          <Row gap="md" style={styles.header}>
            {icon && <IconBox icon={icon} />}
            <Column isFlexible>
              <AppText
                role="heading"
                size={title.length > MAX_LARGE_TITLE_LENGTH ? 'body' : 'title'}
                isBold
                numberOfLines={4}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText size="small" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {isScrollable ? (
            <FormScrollView contentContainerStyle={styles.section}>{children}</FormScrollView>
          ) : (
            <View style={[styles.section, styles.listSection]}>{children}</View>
          )}
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </View>
    </AppModal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  section: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  listSection: {flexShrink: 1},
}));
