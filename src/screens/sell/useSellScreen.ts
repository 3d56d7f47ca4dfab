import type {StockUnit} from '@torit/domain';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import type {CartLine} from '../../cart/cart';
import {reportError} from '../../features/api';
import {selectCart} from '../../features/cartSlice';
import type {
  CartChange,
  QuantitySheetTarget,
  Refusal,
  SellOutcome,
} from '../../features/sellOutcome';
import {
  activateTile,
  addByCode,
  describeCartChange,
  submitSearchText,
  transferAndAddUnit,
  type TileGesture,
} from '../../features/sellThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import type {ProductSearchResult} from '../../services/productSearch.service';
import type {LinesSavedHandler} from './components/SaveLinesButton';
import type {SellSearchActions} from './useSellSearch';

/** A refusal takes longer to read than a confirmation. */
const FEEDBACK_DURATIONS_MS = {changed: 5_000, refused: 8_000};

export type Feedback = CartChange | Refusal;

type SellSheet =
  | {type: 'quantity'; target: QuantitySheetTarget}
  | {type: 'editLine' | 'oneOff'; line: CartLine}
  | {type: 'receiveAndSell'; serial: string};

interface SellState {
  feedback: Feedback | null;
  sheet: SellSheet | null;
  isScanning: boolean;
  /** True from a code that arrives without the on-screen keyboard until the camera is opened. */
  hasKeyboardScanner: boolean;
}

/** Keeps its identity between renders, so that it never re-renders a memoized component. */
export interface SellActions {
  openSheet(sheet: SellSheet): void;
  openOneOffSheet(draftLine: CartLine): void;
  closeSheet(): void;
  /** Closes the sheet and shows what it did. */
  finishSheet(outcome: SellOutcome): void;
  showSavedLines: LinesSavedHandler;
  openScanner(): void;
  /** Also removes the feedback. */
  closeScanner(): void;
  handleTileGesture(result: ProductSearchResult, gesture: TileGesture): Promise<void>;
  handleSubmit(nativeText: string): Promise<void>;
  handleScan(code: string): Promise<void>;
  transferAndSell(unit: StockUnit): Promise<void>;
}

function convertToRefusal(error: unknown): Refusal {
  return {type: 'refused', reason: 'failed', error: reportError(error)};
}

/** The products that share a barcode are listed by searching for it. */
function getSearchTextAfter(outcome: SellOutcome): string {
  return outcome.type === 'refused' && outcome.reason === 'ambiguousCode' ? outcome.code : '';
}

/** The state of the Sell screen, and its response to taps, Enter and scans. */
export function useSellScreen(search: SellSearchActions): [SellState, SellActions] {
  const dispatch = useAppDispatch();
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  const [sheet, setSheet] = useState<SellSheet | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  const [hasKeyboardScanner, setHasKeyboardScanner] = useState(false);
  const isFeedbackStale = useAppSelector(
    state => feedback?.type === 'changed' && feedback.cart !== selectCart(state),
  );

  useEffect(() => {
    if (!feedback || isScanning) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setFeedback(null), FEEDBACK_DURATIONS_MS[feedback.type]);
    return () => clearTimeout(timeoutId);
  }, [feedback, isScanning]);

  const actions = useMemo((): SellActions => {
    function showOutcome(outcome: SellOutcome): void {
      if (outcome.type === 'needsSheet') {
        setSheet({type: 'quantity', target: outcome.target});
      } else {
        setFeedback(outcome);
      }
    }

    function finishSheet(outcome: SellOutcome): void {
      setSheet(null);
      showOutcome(outcome);
    }

    function keepSearchText(text: string): void {
      if (search.resolveSubmittedText(text)) {
        search.selectText();
      }
      // Without an on-screen keyboard, this would only take the focus from a scanner.
      if (Keyboard.isVisible()) {
        Keyboard.dismiss();
      }
    }

    return {
      openSheet: setSheet,
      openOneOffSheet: line => setSheet({type: 'oneOff', line}),
      closeSheet: () => setSheet(null),
      finishSheet,
      showSavedLines: (lines, previousCart) =>
        finishSheet(dispatch(describeCartChange(lines, previousCart))),
      openScanner() {
        setFeedback(null);
        setIsScanning(true);
        setHasKeyboardScanner(false);
      },
      closeScanner() {
        setFeedback(null);
        setIsScanning(false);
      },
      async handleTileGesture(result, gesture) {
        const outcome = await dispatch(activateTile(result, gesture)).catch(convertToRefusal);
        if (outcome.type === 'changed') {
          search.selectText();
        }
        showOutcome(outcome);
      },
      async handleSubmit(nativeText) {
        const text = search.readSubmittedText(nativeText);
        const outcome = await dispatch(submitSearchText(text)).catch(convertToRefusal);
        if (!outcome) {
          keepSearchText(text);
          return;
        }
        search.resolveSubmittedText(getSearchTextAfter(outcome));
        if (!Keyboard.isVisible()) {
          setHasKeyboardScanner(true);
        }
        showOutcome(outcome);
      },
      async transferAndSell(unit) {
        setFeedback(null);
        showOutcome(await dispatch(transferAndAddUnit(unit)).catch(convertToRefusal));
      },
      async handleScan(code) {
        const outcome = await dispatch(addByCode(code)).catch(convertToRefusal);
        if (outcome.type === 'needsSheet') {
          // A phone's box has its IMEI beside the product barcode, so no sheet covers the camera.
          search.setText(code);
          setFeedback({type: 'refused', reason: 'needsSerial', product: outcome.target.product});
        } else {
          search.setText(getSearchTextAfter(outcome));
          setFeedback(outcome);
        }
      },
    };
  }, [dispatch, search]);

  return [
    {feedback: isFeedbackStale ? null : feedback, sheet, isScanning, hasKeyboardScanner},
    actions,
  ];
}
