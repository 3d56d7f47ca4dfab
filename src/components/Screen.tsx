import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../hooks/useBottomInset';
import {createStylesHook, MAX_CONTENT_WIDTH, SPACING} from '../theme';
import {FormScrollView} from './FormScrollView';
import {ScreenHeader} from './ScreenHeader';

interface ScreenProps extends PropsWithChildren {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Fixed above the body, for a search bar or filters. */
  toolbar?: ReactNode;
  /** Fixed at the bottom and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** False when `children` is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** Lifts the width limit on a tablet. */
  isFullWidth?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The frame of every screen: safe areas, header, keyboard avoidance, body and footer. */
export function Screen({
  title,
  subtitle,
  headerActions,
  toolbar,
  footer,
  isScrollable = true,
  isFullWidth = false,
  refreshControl,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  // The tab bar is below the screen, and stays behind the keyboard.
  const bottomInset = {paddingBottom: Math.max(useBottomInset() - (tabBarHeight ?? 0), 0)};
  const widthLimit = !isFullWidth && styles.widthLimit;

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View style={[styles.body, widthLimit, !footer && bottomInset]}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={headerActions}
            onBack={isTab ? undefined : navigation.goBack}
          />
        )}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {isScrollable ? (
          <FormScrollView
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}>
            {children}
          </FormScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <View style={[styles.footer, bottomInset]}>
          <View style={[styles.footerContent, widthLimit]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
  body: {flex: 1},
  widthLimit: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  toolbar: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  scrollContent: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
  footer: {borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface},
  footerContent: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
}));
