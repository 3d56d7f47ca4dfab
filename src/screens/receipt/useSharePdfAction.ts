import {useShareDocumentPdfMutation} from '../../features/documentApi';
import {dismissPrintFailure} from '../../features/printQueueSlice';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import type {OutputRequest} from '../../services/documentOutput.service';

/** A shared PDF replaces a failed print of the same document. */
export function useSharePdfAction(request: OutputRequest): AsyncAction<[]> {
  const dispatch = useAppDispatch();
  const [shareDocumentPdf] = useShareDocumentPdfMutation();
  return useAsyncAction(async () => {
    const isShared = await shareDocumentPdf(request).unwrap();
    if (isShared) {
      dispatch(dismissPrintFailure(request.reference.documentId));
    }
  });
}
