import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, Notice, OptionCard, QueryView} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {LineSelection} from '../useLineSelection';
import {CoverageNotice} from './CoverageNotice';
import {PieceCountField} from './PieceCountField';
import {SalePicker} from './SalePicker';
import {SaleRows} from './SaleRows';

interface SaleLinePickerProps {
  selection: LineSelection;
}

/** Picks a sale and then one of its lines. */
export function SaleLinePicker({selection}: SaleLinePickerProps): ReactNode {
  const {selectedLine} = selection;
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  if (selection.saleId === null) {
    return (
      <SalePicker
        searchText={selection.searchText}
        onSearchTextChange={selection.setSearchText}
        onSelect={selection.setSaleId}
      />
    );
  }
  return (
    <>
      <QueryView query={selection.linesQuery}>
        {lines =>
          lines.length === 0 ? (
            <Notice tone="warning" message={t('warranty.receipt.nothingToClaim')} />
          ) : (
            lines.map(({line, unit, claimablePieceCount}) => (
              <OptionCard
                key={line.id}
                role="radio"
                label={formatModelName(line)}
                isSelected={line.id === selectedLine?.line.id}
                onPress={() => selection.setSaleLineId(line.id)}>
                <AppText isBold>{formatModelName(line)}</AppText>
                <AppText size="small" color="textSecondary">
                  {(unit ?? line).serial ?? t('common.pieceCount', {count: claimablePieceCount})}
                </AppText>
              </OptionCard>
            ))
          )
        }
      </QueryView>
      <Button
        variant="text"
        label={t('warranty.receipt.changeSale')}
        onPress={() => selection.setSaleId(null)}
      />
      {selectedLine && (
        <>
          <CoverageNotice warrantyUntil={selectedLine.line.warrantyUntil} />
          <Card>
            <SaleRows sale={selectedLine.sale} warrantySource={selectedLine.line} />
            <PieceCountField
              value={selection.pieceCount}
              maximum={selectedLine.claimablePieceCount}
              onChange={selection.setPieceCount}
            />
          </Card>
        </>
      )}
    </>
  );
}
