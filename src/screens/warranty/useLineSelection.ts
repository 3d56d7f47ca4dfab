import {skipToken} from '@reduxjs/toolkit/query';
import type {ClaimSubject} from '@torit/domain';
import {useState} from 'react';
import type {QueryState} from '../../components/QueryView';
import {useListClaimableLinesQuery} from '../../features/warrantyApi';
import type {ClaimableLine} from '../../services/claimIntake.service';

/** The state of the intake's choice of a sale, one of its lines and a number of pieces. */
export interface LineSelection {
  searchText: string;
  saleId: string | null;
  linesQuery: QueryState<ClaimableLine[]>;
  selectedLine: ClaimableLine | null;
  pieceCount: number;
  subject: ClaimSubject | null;
  setSearchText(text: string): void;
  setSaleId(saleId: string | null): void;
  setSaleLineId(saleLineId: string): void;
  setPieceCount(pieceCount: number): void;
}

function buildSubject({sale, line, unit}: ClaimableLine, pieceCount: number): ClaimSubject {
  return unit
    ? {saleId: sale.id, stockUnitId: unit.id, serial: unit.serial}
    : {saleId: sale.id, saleLineId: line.id, pieceCount};
}

export function useLineSelection(initialIds?: {
  saleId?: string;
  saleLineId?: string;
}): LineSelection {
  const [searchText, setSearchText] = useState('');
  const [saleId, setSaleId] = useState(initialIds?.saleId ?? null);
  const [saleLineId, setSaleLineId] = useState(initialIds?.saleLineId);
  const [enteredPieceCount, setPieceCount] = useState(1);
  const query = useListClaimableLinesQuery(saleId ?? skipToken);
  // `data` would keep the lines of the previous sale.
  const lines = query.currentData;
  const selectedLine =
    lines?.find(({line}) => lines.length === 1 || line.id === saleLineId) ?? null;
  const pieceCount = Math.min(enteredPieceCount, selectedLine?.claimablePieceCount ?? 1);
  return {
    searchText,
    saleId,
    linesQuery: {...query, data: lines},
    selectedLine,
    pieceCount,
    subject: selectedLine && buildSubject(selectedLine, pieceCount),
    setSearchText,
    setSaleId,
    setSaleLineId,
    setPieceCount,
  };
}
