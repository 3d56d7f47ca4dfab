import {LANGUAGES} from '@torit/domain';
import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK, type SlipBlock} from '../slip/slip';
import {createDocumentLocale} from './documentText';
import {createRowBlock} from './slipBlocks';

const SAMPLE_AMOUNT_MINOR = 1_23_456_00;

/** Has both scripts, and frames that show whether the paper width is right. */
export function buildTestSlip(businessName: string): SlipBlock[] {
  return [
    createCenteredBlock(businessName, 'title'),
    ...LANGUAGES.map(createDocumentLocale).flatMap(({t, formatMoney}): SlipBlock[] => [
      DIVIDER_BLOCK,
      {type: 'mark', text: t('documents.test.title')},
      createTextBlock(t('documents.test.instruction')),
      createRowBlock({
        label: t('documents.test.sampleAmount'),
        value: formatMoney(SAMPLE_AMOUNT_MINOR),
      }),
    ]),
  ];
}
