import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, ScannerModal, SearchBar} from '../../../components';
import {SPACING} from '../../../theme';
import {PrintFailureNotice} from '../../receipt/components/PrintFailureNotice';
import {useScannerFocus} from '../useScannerFocus';
import {useSellScreen} from '../useSellScreen';
import {useSellSearch} from '../useSellSearch';
import {CartBar} from './CartBar';
import {EditLineSheet} from './EditLineSheet';
import {FeedbackNotice} from './FeedbackNotice';
import {OneOffSheet} from './OneOffSheet';
import {QuantitySheet} from './QuantitySheet';
import {ReceiveAndSellSheet} from './ReceiveAndSellSheet';
import {SearchResults} from './SearchResults';

interface SellPaneProps {
  width: number;
  showsCartBar: boolean;
}

/** The search field, its results, and the sheets and camera that add to the cart. */
export function SellPane({width, showsCartBar}: SellPaneProps): ReactNode {
  const {t} = useTranslation();
  const [search, searchActions] = useSellSearch();
  const [{feedback, sheet, isScanning, hasKeyboardScanner}, actions] = useSellScreen(searchActions);
  const searchInputRef = useScannerFocus(hasKeyboardScanner && !sheet);

  // After Add, the field takes the focus back from the sheet, so that typing replaces its text.
  useEffect(() => {
    if (search.retainedSearch) {
      searchInputRef.current?.focus();
    }
  }, [search.retainedSearch, searchInputRef]);

  const sheets = (
    <>
      {sheet?.type === 'quantity' && (
        <QuantitySheet
          key={sheet.target.product.id}
          {...sheet.target}
          hasKeyboardScanner={hasKeyboardScanner}
          onSaved={(lines, previousCart) => {
            actions.showSavedLines(lines, previousCart);
            searchActions.retainResults(search.query, Boolean(sheet.target.prefillQuantity));
          }}
          onClose={actions.closeSheet}
        />
      )}
      {sheet?.type === 'editLine' && (
        <EditLineSheet line={sheet.line} onClose={actions.closeSheet} />
      )}
      {sheet?.type === 'oneOff' && (
        <OneOffSheet
          line={sheet.line}
          isEditing={false}
          onSaved={(lines, previousCart) => {
            actions.showSavedLines(lines, previousCart);
            searchActions.setText('');
          }}
          onClose={actions.closeSheet}
        />
      )}
      {sheet?.type === 'receiveAndSell' && (
        <ReceiveAndSellSheet
          serial={sheet.serial}
          onFinished={actions.finishSheet}
          onNavigate={actions.closeScanner}
          onEditSerial={() => {
            actions.closeSheet();
            actions.closeScanner();
            searchActions.setText(sheet.serial);
          }}
          onClose={actions.closeSheet}
        />
      )}
    </>
  );

  return (
    <Column isFlexible>
      <Column gap="sm" style={styles.toolbar}>
        <PrintFailureNotice />
        <SearchBar
          ref={searchInputRef}
          placeholder={t('sell.searchPlaceholder')}
          value={search.text}
          selection={search.isSelected ? {start: 0, end: search.text.length} : undefined}
          submitBehavior="submit"
          onChangeText={searchActions.handleChangeText}
          onPressIn={searchActions.handlePress}
          onSubmitEditing={event => actions.handleSubmit(event.nativeEvent.text)}
          onScanPress={actions.openScanner}
        />
      </Column>
      <SearchResults
        query={search.query}
        ignoresQuantity={search.retainedSearch !== null}
        width={width}
        dismissesKeyboardOnDrag={!hasKeyboardScanner}
        feedback={isScanning ? null : feedback}
        actions={actions}
      />
      {showsCartBar && !isScanning && <CartBar isFloating />}
      {/* iOS presents one modal per parent. */}
      {isScanning ? (
        <ScannerModal
          isPaused={sheet !== null}
          onScan={actions.handleScan}
          onClose={actions.closeScanner}>
          {feedback && <FeedbackNotice feedback={feedback} actions={actions} />}
          <CartBar onNavigate={actions.closeScanner} />
          {sheets}
        </ScannerModal>
      ) : (
        sheets
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
});
