import {
  formatProvisionalNumber,
  formatSeriesPrefix,
  getFiscalYear,
  type DocumentType,
  type SellerSnapshot,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {provisionalCounters} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {getShopDetails} from '../printing/documents/slipBlocks';
import type {ShopSession} from '../session/shopSession';
import {getShopProfile} from './shop.service';

/** The payload fields that a sale and a credit note share. */
interface DocumentHeader {
  branchId: string;
  provisionalNo: string;
  seller: SellerSnapshot;
}

/** Takes this device's next provisional number. Call it in the document's own transaction. */
export async function issueDocumentHeader(
  orm: Orm,
  session: ShopSession,
  documentType: DocumentType,
  createdAt: Date,
): Promise<DocumentHeader> {
  const {business, branch, staff} = await getShopProfile(orm, session);
  const series = {documentType, branchCode: branch.code, fiscalYear: getFiscalYear(createdAt)};
  const {lastSeq} = await orm
    .insert(provisionalCounters)
    .values({seriesPrefix: formatSeriesPrefix(series), lastSeq: 1})
    .onConflictDoUpdate({
      target: provisionalCounters.seriesPrefix,
      set: {lastSeq: sql`${provisionalCounters.lastSeq} + 1`},
    })
    .returning()
    .get();
  return {
    branchId: branch.id,
    provisionalNo: formatProvisionalNumber(series, session.deviceNumber, lastSeq),
    seller: {
      ...getShopDetails(business, branch),
      bin: business.bin,
      tin: business.tin,
      branchCode: branch.code,
      staffName: staff.name,
      wasOnline: session.syncEngine.hasConnection(),
    },
  };
}
