import {parseSearchInput} from '@torit/domain';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {selectCart} from '../../features/cartSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useScannerField} from '../../hooks/useScannerField';

interface SellSearch {
  text: string;
  /** What the results are for: `text`, or the retained query. */
  query: string;
  /** From Add until the next key, the search whose results stay. Its quantity has been used. */
  retainedSearch: {query: string} | null;
  /** Whether all of `text` is selected, so that typing or a scan replaces it. */
  isSelected: boolean;
}

/** Keeps its identity between renders. */
export interface SellSearchActions {
  handleChangeText(nativeText: string): void;
  handlePress(): void;
  setText(text: string): void;
  selectText(): void;
  /** Keeps the results of `query` and selects the text, without its quantity prefix. */
  retainResults(query: string, hasQuantityPrefix: boolean): void;
  readSubmittedText(nativeText: string): string;
  /** Sets the text and returns true, unless the next code has begun since Enter. */
  resolveSubmittedText(text: string): boolean;
}

/** The state of the Sell screen's search field. */
export function useSellSearch(): [SellSearch, SellSearchActions] {
  const [text, field] = useScannerField();
  const [retainedSearch, setRetainedSearch] = useState<SellSearch['retainedSearch']>(null);
  const [isSelected, setIsSelected] = useState(false);
  const cartId = useAppSelector(state => selectCart(state).id);

  const actions = useMemo((): SellSearchActions => {
    function startNewSearch(): void {
      setRetainedSearch(null);
      setIsSelected(false);
    }

    return {
      handleChangeText(nativeText) {
        startNewSearch();
        field.handleChangeText(nativeText);
      },
      handlePress() {
        // The tap that opens the keyboard keeps the selection, and a later one moves the cursor.
        if (Keyboard.isVisible()) {
          setIsSelected(false);
        }
      },
      setText(nextText) {
        startNewSearch();
        field.setText(nextText);
      },
      selectText: () => setIsSelected(true),
      retainResults(query, hasQuantityPrefix) {
        setRetainedSearch(query === '' ? null : {query});
        setIsSelected(true);
        if (hasQuantityPrefix) {
          field.setText(parseSearchInput(query).query);
        }
      },
      readSubmittedText(nativeText) {
        startNewSearch();
        return field.readSubmittedCode(nativeText);
      },
      resolveSubmittedText: field.resolveSubmittedText,
    };
  }, [field]);

  // A sale that is finished or held is followed by a cart with another id.
  useEffect(() => actions.setText(''), [actions, cartId]);

  const query = retainedSearch?.query ?? text;
  return [{text, query, retainedSearch, isSelected: isSelected && text !== ''}, actions];
}
