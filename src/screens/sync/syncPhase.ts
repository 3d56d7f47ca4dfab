import type {IconName} from '../../components';
import type {SyncStatus} from '../../features/syncStatusSlice';
import type {SyncSummary} from '../../services/syncSummary.service';
import type {DownloadProgress} from '../../sync/downloadState';
import type {Tone} from '../../theme';

type SyncPhase =
  'offline' | 'outdated' | 'recovering' | 'failed' | 'downloading' | 'pending' | 'synced';

export const SYNC_PHASE_APPEARANCES: Record<SyncPhase, {icon: IconName; tone: Tone}> = {
  offline: {icon: 'cloud-offline-outline', tone: 'warning'},
  outdated: {icon: 'arrow-up-circle-outline', tone: 'error'},
  recovering: {icon: 'pause-circle-outline', tone: 'error'},
  failed: {icon: 'warning-outline', tone: 'warning'},
  downloading: {icon: 'cloud-download-outline', tone: 'accent'},
  pending: {icon: 'cloud-upload-outline', tone: 'warning'},
  synced: {icon: 'cloud-done-outline', tone: 'success'},
};

export function countPendingUploads(summary: SyncSummary): number {
  return summary.pendingOperationCount + summary.pendingPhotoCount;
}

export function getSyncPhase(
  status: SyncStatus,
  summary: SyncSummary,
  downloadProgress: DownloadProgress | null,
): SyncPhase {
  if (!status.isConnected) {
    return 'offline';
  }
  if (status.lastError?.code === 'recovery_required') {
    return 'recovering';
  }
  if (status.lastError) {
    return status.lastError.code === 'app_outdated' ? 'outdated' : 'failed';
  }
  if (downloadProgress) {
    return 'downloading';
  }
  return countPendingUploads(summary) > 0 || summary.undecidedSaleCount > 0 ? 'pending' : 'synced';
}
