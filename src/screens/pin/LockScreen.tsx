import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Card, Column, Logo} from '../../components';
import {AppModal, TopmostModalScope} from '../../components/AppModal';
import {useShopProfile} from '../../context/ShopProfileContext';
import {joinDetails} from '../../i18n/joinDetails';
import {createStylesHook, MAX_CONTENT_WIDTH, SPACING} from '../../theme';
import {StaffChooser} from './components/StaffChooser';

/** A modal, so that Android's back button and a keyboard scanner do not reach the screens below. */
export function LockScreen(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {business, branch} = useShopProfile();
  return (
    <TopmostModalScope>
      <AppModal onClose={() => BackHandler.exitApp()}>
        <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="xs" style={styles.heading}>
              <Logo />
              <AppText role="heading" size="title" isBold align="center">
                {t('pin.whoIsWorking')}
              </AppText>
              <AppText color="textSecondary" align="center">
                {joinDetails(business.name, branch.name)}
              </AppText>
            </Column>
            <Card isList>
              <StaffChooser />
            </Card>
          </ScrollView>
        </View>
      </AppModal>
    </TopmostModalScope>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
  },
  heading: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
}));
