import {useShareDocumentMutation} from '../../features/documentApi';
import {dismissPrintFailure} from '../../features/printQueueSlice';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import type {ShareRequest} from '../../services/documentOutput.service';

export interface ShareAction extends AsyncAction<[request: ShareRequest]> {
  /** Set from the press until the share sheet has closed. */
  pendingFileType: ShareRequest['fileType'] | undefined;
}

/** A shared file replaces a failed print of the same document. */
export function useShareAction(): ShareAction {
  const dispatch = useAppDispatch();
  const [shareDocument, {originalArgs, isLoading}] = useShareDocumentMutation();
  const action = useAsyncAction(async (request: ShareRequest) => {
    const isShared = await shareDocument(request).unwrap();
    if (isShared) {
      dispatch(dismissPrintFailure(request.reference));
    }
  });
  return {...action, pendingFileType: isLoading ? originalArgs?.fileType : undefined};
}
