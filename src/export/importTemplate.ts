import {toBase64} from '@exodus/bytes/base64.js';
import {listLayoutFields, type Language} from '@torit/domain';
import {getTranslator} from '../i18n';
import {PRODUCT_LAYOUT} from '../import/products/productLayout';
import type {Platform} from '../platform';
import {shareTemporaryFiles} from '../printing/fileSharing';
import {buildWorkbook, XLSX_MIME_TYPE} from './workbook';

/** The template is a workbook, because Excel rounds every IMEI and barcode when it saves CSV. */
export async function shareImportTemplate(platform: Platform, language: Language): Promise<void> {
  const t = getTranslator(language);
  const header = listLayoutFields(PRODUCT_LAYOUT).map(field => t(`productImport.fields.${field}`));
  const workbook = buildWorkbook({[t('productImport.templateSheet')]: [header]});
  await shareTemporaryFiles(platform, async outputDirectory => {
    const filePath = `${outputDirectory}/torit-products.xlsx`;
    await platform.temporaryFiles.appendFile(filePath, toBase64(workbook), 'base64');
    return [{filePath, mimeType: XLSX_MIME_TYPE}];
  });
}
