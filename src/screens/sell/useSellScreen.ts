import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {reportError} from '../../features/api';
import type {
  CartChange,
  SellOutcome,
  QuantitySheetTarget,
  Refusal,
} from '../../features/sellOutcome';
import {
  activateTile,
  addByCode,
  describeCartChange,
  submitSearchText,
} from '../../features/sellThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {TileHandler} from './components/ProductTile';
import type {LinesSavedHandler} from './components/SaveLinesButton';

/** A refusal takes longer to read than a confirmation. */
const FEEDBACK_DURATIONS_MS = {changed: 5_000, refused: 8_000};

interface SellScreenState {
  searchText: string;
  feedback: CartChange | Refusal | null;
  sheetTarget: QuantitySheetTarget | null;
  isScanning: boolean;
  /** True from a code that arrives without the on-screen keyboard until the camera is opened. */
  hasKeyboardScanner: boolean;
  setSearchText(text: string): void;
  clearFeedback(): void;
  closeSheet(): void;
  openScanner(): void;
  closeScanner(): void;
  /** Keeps its identity, so that it never re-renders a tile. */
  handleTileGesture: TileHandler;
  handleLinesSaved: LinesSavedHandler;
  handleSubmit(text: string): Promise<void>;
  handleScan(code: string): Promise<void>;
}

function convertToRefusal(error: unknown): Refusal {
  return {type: 'refused', reason: 'failed', error: reportError(error)};
}

/** The state of the Sell screen, and its response to taps, Enter and scans. */
export function useSellScreen(): SellScreenState {
  const dispatch = useAppDispatch();
  const [searchText, setSearchText] = useState('');
  const [feedback, setFeedback] = useState<SellScreenState['feedback']>(null);
  const [sheetTarget, setSheetTarget] = useState<QuantitySheetTarget | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  const [hasKeyboardScanner, setHasKeyboardScanner] = useState(false);

  useEffect(() => {
    if (!feedback || isScanning) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setFeedback(null), FEEDBACK_DURATIONS_MS[feedback.type]);
    return () => clearTimeout(timeoutId);
  }, [feedback, isScanning]);

  const showOutcome = useCallback((outcome: SellOutcome) => {
    if (outcome.type === 'needsSheet') {
      setSheetTarget(outcome.target);
      return;
    }
    setFeedback(outcome);
    if (outcome.type === 'refused' && outcome.reason === 'ambiguousCode') {
      setSearchText(outcome.code);
    }
  }, []);

  const handleTileGesture = useCallback<TileHandler>(
    (result, gesture) =>
      dispatch(activateTile(result, gesture)).catch(convertToRefusal).then(showOutcome),
    [dispatch, showOutcome],
  );

  return {
    searchText,
    feedback,
    sheetTarget,
    isScanning,
    hasKeyboardScanner,
    setSearchText,
    clearFeedback: () => setFeedback(null),
    closeSheet: () => setSheetTarget(null),
    openScanner() {
      setFeedback(null);
      setIsScanning(true);
      setHasKeyboardScanner(false);
    },
    closeScanner() {
      setFeedback(null);
      setIsScanning(false);
    },
    handleTileGesture,
    handleLinesSaved(lines, previousCart) {
      setSheetTarget(null);
      setSearchText('');
      setFeedback(dispatch(describeCartChange(lines, previousCart)));
    },
    async handleSubmit(text) {
      // Cleared before the lookup, because a keyboard scanner can already be typing the next code.
      setSearchText('');
      const outcome = await dispatch(submitSearchText(text)).catch(convertToRefusal);
      if (!outcome) {
        setSearchText(currentText => currentText || text);
        return;
      }
      if (!Keyboard.isVisible()) {
        setHasKeyboardScanner(true);
      }
      showOutcome(outcome);
    },
    async handleScan(code) {
      const outcome = await dispatch(addByCode(code)).catch(convertToRefusal);
      if (outcome.type === 'needsSheet') {
        // A phone's box has its IMEI beside the product barcode, so the camera stays open.
        setSearchText(code);
        setFeedback({type: 'refused', reason: 'needsSerial', product: outcome.target.product});
        return;
      }
      if (outcome.type === 'changed') {
        setSearchText('');
        setIsScanning(false);
      }
      showOutcome(outcome);
    },
  };
}
