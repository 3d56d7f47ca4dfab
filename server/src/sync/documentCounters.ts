import {deriveId, formatSeriesPrefix, type DocumentSeries} from '@torit/domain';
import type {StoredRow} from '../store/rows';
import type {TenantTransaction} from '../store/store';

/**
 * The counter is keyed by the printed prefix and not by the branch, so that a number cannot repeat
 * when a code passes to another branch.
 */
export async function getDocumentCounter(
  transaction: TenantTransaction,
  series: DocumentSeries,
): Promise<StoredRow<'documentCounters'>> {
  const seriesPrefix = formatSeriesPrefix(series);
  const id = deriveId(transaction.businessId, `series/${seriesPrefix}`);
  return (await transaction.getRow('documentCounters', id)) ?? {id, seriesPrefix, lastSeq: 0};
}
