import {deriveSaleLineId, type Language} from '@torit/domain';
import type {SignedInDevice} from '../../dev/devices';
import {prepareReturnPayload} from '../../dev/fixtures';
import {createSqliteTenantStore} from '../../src/database/sqliteTenantStore';
import {buildA4Page, buildSlipBlocks} from '../../src/printing/documents/documentLayout';
import {getSlipText} from '../../src/printing/slip/slip';
import {getNextCopy} from '../../src/services/documentCopy.service';
import type {DocumentReference} from '../../src/services/documentRecord.service';
import {returnSale} from '../../src/services/saleReturn.service';

/** Returns the text of the next copy, with one line per slip block or A4 cell. */
export async function getDocumentText(
  {session}: SignedInDevice,
  documentType: DocumentReference['documentType'],
  documentId: string,
  {language = 'en', format = 'slip'}: {language?: Language; format?: 'slip' | 'a4'} = {},
) {
  const copy = await getNextCopy(session.database.orm, session, {documentType, documentId});
  if (format === 'slip') {
    return getSlipText(buildSlipBlocks(copy, language));
  }
  const rows = buildA4Page(copy, language).flatMap(section => [
    ...(section.headerRows ?? []),
    ...section.rows,
  ]);
  return rows
    .flat()
    .map(cell => cell.text)
    .join('\n');
}

/** Returns one piece of the first line as the Return screen does, with the device's own seller. */
export async function returnOnePiece({session}: SignedInDevice, saleId: string) {
  const {lines, refunds, reason} = await prepareReturnPayload(
    createSqliteTenantStore(session.database.orm),
    {
      saleId,
      branchId: session.branchId,
      lines: [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty: false}],
    },
  );
  return returnSale(session, {saleId, lines, refunds, reason});
}
