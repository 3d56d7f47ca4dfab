import type {Business} from '@torit/domain';
import {
  buildOptionalField,
  createDocumentLocale,
  type DocumentField,
} from '../../printing/documents/documentText';
import {shareTemporaryFiles} from '../../printing/fileSharing';
import {assertNotAborted} from '../abortSignal';
import {getShopProfile} from '../../services/shop.service';
import type {ShopSession} from '../../session/shopSession';
import {createCsvWorksheet} from './csvWorksheet';
import {createPdfWorksheet} from './pdfWorksheet';
import {combineWriters} from './worksheet';
import type {RowOptions} from './worksheetRows';
import {writeSections, type SectionOptions} from './writeSections';

function buildHeaderFields(
  business: Business,
  createdAt: Date,
  {month, language}: RowOptions,
): DocumentField[] {
  const {t, formatBin, formatMonth, formatDateTime} = createDocumentLocale(language);
  return [
    {label: t('reports.worksheet.businessName'), value: business.name},
    ...buildOptionalField(t('reports.worksheet.bin'), business.bin && formatBin(business.bin)),
    {label: t('reports.worksheet.month'), value: formatMonth(month)},
    {label: t('reports.worksheet.createdAt'), value: formatDateTime(createdAt.toISOString())},
  ];
}

/** Syncs, writes the month's worksheet for all branches as CSV and PDF, and opens the share sheet. */
export async function shareNbrExport(session: ShopSession, options: SectionOptions): Promise<void> {
  const {platform} = session;
  const {orm} = session.database;
  await session.syncEngine.syncNow();
  const {business} = await getShopProfile(orm, session);

  await shareTemporaryFiles(platform, async directoryPath => {
    const worksheetOptions = {
      platform,
      language: options.language,
      basePath: `${directoryPath}/nbr-${business.slug}-${options.month}`,
      headerFields: buildHeaderFields(business, session.clock.getCurrentTime(), options),
    };
    const writer = combineWriters([
      await createCsvWorksheet(worksheetOptions),
      createPdfWorksheet(worksheetOptions),
    ]);
    await writeSections(orm, writer, options);
    const files = await writer.finishFiles();
    assertNotAborted(options.signal);
    return files;
  });
}
