import type {StockUnit} from '@torit/domain';
import {useState} from 'react';
import type {CartLine} from '../../cart/cart';
import {createUnitCartLine} from '../../cart/cartLines';
import type {QueryState} from '../../components';
import {useSession} from '../../context/SessionContext';
import {selectCart} from '../../features/cartSlice';
import type {QuantitySheetTarget} from '../../features/sellOutcome';
import {useListInStockUnitsQuery} from '../../features/stockUnitApi';
import {useAppSelector} from '../../hooks/useAppStore';

interface UnitSelection {
  query: QueryState<StockUnit[]>;
  /** The branch's in-stock units that no other cart line holds. Pinned and matched ones lead. */
  availableUnits: StockUnit[];
  /** One line per selected unit. */
  selectedLines: CartLine[];
  /** The line of the earliest selected unit. */
  firstLine: CartLine | undefined;
  isSelected(unit: StockUnit): boolean;
  /** Moves `unit` to the top of the list. */
  pinUnit(unit: StockUnit): void;
  setSelected(unit: StockUnit, isSelected: boolean): void;
}

/** Moves `editedLine` to the unit of `unitLine`. Its price stays if the list price is the same. */
function replaceUnit(editedLine: CartLine, unitLine: CartLine): CartLine {
  if (unitLine.stockUnitId === editedLine.stockUnitId) {
    return editedLine;
  }
  const {unitPriceMinor} =
    unitLine.listPriceMinor === editedLine.listPriceMinor ? editedLine : unitLine;
  return {...unitLine, id: editedLine.id, unitPriceMinor};
}

/** Selects any number of units to add, or exactly one for `editedLine`. */
export function useUnitSelection({
  product,
  matchedUnits = [],
  editedLine,
}: QuantitySheetTarget): UnitSelection {
  const {branchId} = useSession();
  const cartLines = useAppSelector(selectCart).lines;
  const query = useListInStockUnitsQuery({productId: product.id, branchId});
  const [selectedIds, setSelectedIds] = useState(
    editedLine?.stockUnitId ? [editedLine.stockUnitId] : null,
  );
  const [pinnedIds, setPinnedIds] = useState(selectedIds ?? []);

  const reservedIds = new Set(
    cartLines.filter(line => line.id !== editedLine?.id).map(line => line.stockUnitId),
  );
  const units = (query.data ?? []).filter(unit => !reservedIds.has(unit.id));
  const availableMatches = units.filter(unit => matchedUnits.some(({id}) => id === unit.id));

  // Decided once, so that a pull never selects a unit that the cashier has not seen.
  if (selectedIds === null && query.data) {
    const candidates = matchedUnits.length > 0 ? availableMatches : units;
    setSelectedIds(candidates.length === 1 ? [candidates[0].id] : []);
  }

  const isSelected = (unit: StockUnit): boolean => selectedIds?.includes(unit.id) ?? false;
  const pinnedUnits = pinnedIds.flatMap(id => units.find(unit => unit.id === id) ?? []);
  const selectedLines = units
    .filter(isSelected)
    .map(unit => createUnitCartLine(product, unit))
    .map(line => (editedLine ? replaceUnit(editedLine, line) : line));
  return {
    query,
    availableUnits: [...new Set([...pinnedUnits, ...availableMatches, ...units])],
    selectedLines,
    firstLine:
      selectedLines.find(line => line.stockUnitId === selectedIds?.[0]) ?? selectedLines.at(0),
    isSelected,
    pinUnit: unit => setPinnedIds(currentIds => [unit.id, ...currentIds]),
    setSelected: (unit, shouldSelect) =>
      setSelectedIds(currentIds => {
        if (editedLine) {
          return [unit.id];
        }
        const otherIds = (currentIds ?? []).filter(id => id !== unit.id);
        return shouldSelect ? [...otherIds, unit.id] : otherIds;
      }),
  };
}
