import type {ProductCategory} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {CartLine} from '../../cart/cart';
import {
  Column,
  OfflineNotice,
  ScannerModal,
  Screen,
  ScreenHeader,
  SearchBar,
} from '../../components';
import {createStylesHook, SPACING, TABLET_MIN_WIDTH} from '../../theme';
import {CartPanel} from '../cart/components/CartPanel';
import {HoldCartButton} from '../cart/components/HoldCartButton';
import {PrintFailureNotice} from '../receipt/components/PrintFailureNotice';
import {CartBar} from './components/CartBar';
import {CategoryChips} from './components/CategoryChips';
import {EditLineSheet} from './components/EditLineSheet';
import {FeedbackOverlay} from './components/FeedbackOverlay';
import {ProductGrid} from './components/ProductGrid';
import {QuantitySheet} from './components/QuantitySheet';
import {RefusalNotice} from './components/RefusalNotice';
import {useSellScreen} from './useSellScreen';
import {useScannerFocus} from './useScannerFocus';

const CART_PANEL_WIDTH = 360;

export function SellScreen(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const sell = useSellScreen();
  const {searchText, feedback, sheetTarget, isScanning, hasKeyboardScanner} = sell;
  const [category, setCategory] = useState<ProductCategory | null>(null);
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);
  const searchInputRef = useScannerFocus(hasKeyboardScanner && !sheetTarget && !editedLine);

  return (
    <Screen isScrollable={false} isFullWidth>
      <View style={styles.panes}>
        <Column isFlexible>
          <Column gap="sm" style={styles.toolbar}>
            <OfflineNotice message={t('sell.offline')} />
            <PrintFailureNotice />
            <SearchBar
              ref={searchInputRef}
              placeholder={t('sell.searchPlaceholder')}
              value={searchText}
              submitBehavior="submit"
              onChangeText={sell.setSearchText}
              onSubmitEditing={event => sell.handleSubmit(event.nativeEvent.text)}
              onScanPress={sell.openScanner}
            />
            <FeedbackOverlay
              feedback={isScanning ? null : feedback}
              onEdit={setEditedLine}
              onNavigate={sell.clearFeedback}>
              <CategoryChips category={category} onChange={setCategory} />
            </FeedbackOverlay>
          </Column>
          <ProductGrid
            searchText={searchText}
            category={category}
            width={isTablet ? width - CART_PANEL_WIDTH : width}
            dismissesKeyboardOnDrag={!hasKeyboardScanner}
            onTileGesture={sell.handleTileGesture}
            onClearCategory={() => setCategory(null)}
          />
          {!isTablet && <CartBar />}
        </Column>
        {isTablet && (
          <View style={styles.cartPane}>
            <ScreenHeader title={t('cart.title')} actions={<HoldCartButton />} />
            <CartPanel />
          </View>
        )}
      </View>
      {/* iOS presents one modal per parent. */}
      {sheetTarget && !editedLine && !isScanning && (
        <QuantitySheet
          key={sheetTarget.product.id}
          {...sheetTarget}
          hasKeyboardScanner={hasKeyboardScanner}
          onSaved={sell.handleLinesSaved}
          onClose={sell.closeSheet}
        />
      )}
      {editedLine && <EditLineSheet line={editedLine} onClose={() => setEditedLine(null)} />}
      {isScanning && (
        <ScannerModal onScan={sell.handleScan} onClose={sell.closeScanner}>
          {feedback?.type === 'refused' && (
            <RefusalNotice refusal={feedback} onNavigate={sell.closeScanner} />
          )}
        </ScannerModal>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  // A long notice extends over the tiles.
  toolbar: {zIndex: 1, padding: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs},
  cartPane: {width: CART_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.outline},
}));
