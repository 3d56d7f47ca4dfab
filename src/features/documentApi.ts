import type {DocumentCopy} from '../printing/documents/documentLayout';
import type {Slip} from '../printing/slip/slip';
import {renderSlipRasters, type RenderedStrip} from '../printing/slip/slipRaster';
import {getNextCopy} from '../services/documentCopy.service';
import {
  shareDocumentImage,
  shareDocumentPdf,
  type ShareRequest,
} from '../services/documentOutput.service';
import type {DocumentReference} from '../services/documentRecord.service';
import {SLIP_DEFINITIONS} from '../services/slips/registry';
import {api, createQueryFn} from './api';

export const {useGetNextCopyQuery, useRenderSlipPreviewQuery, useShareDocumentMutation} =
  api.injectEndpoints({
    endpoints: builder => ({
      getNextCopy: builder.query<DocumentCopy, DocumentReference>({
        queryFn: createQueryFn((session, reference) =>
          getNextCopy(session.database.orm, session, reference),
        ),
        providesTags: [
          'businesses',
          'branches',
          'sales',
          'saleLines',
          'payments',
          'emiPlans',
          'instalments',
          'creditNotes',
          'creditNoteLines',
          'tradeIns',
          'stockUnits',
          'products',
          'printedDocuments',
          'provisionalCopies',
          ...Object.values(SLIP_DEFINITIONS).flatMap(definition => definition.tableNames),
        ],
      }),
      // The result includes its slip, because a hook keeps the previous result during a render.
      renderSlipPreview: builder.query<{slip: Slip; strips: RenderedStrip[]}, Slip>({
        queryFn: createQueryFn(async ({platform}, slip) => ({
          slip,
          strips: await renderSlipRasters(platform, slip),
        })),
      }),
      shareDocument: builder.mutation<boolean, ShareRequest>({
        queryFn: createQueryFn((session, request) =>
          request.fileType === 'image'
            ? shareDocumentImage(session, request)
            : shareDocumentPdf(session, request),
        ),
      }),
    }),
  });
