import {useShopProfile} from '../context/ShopProfileContext';
import {useGetDownloadStateQuery} from '../features/syncApi';
import {getDownloadProgress, type DownloadProgress, type RequiredData} from '../sync/downloadState';

/** Until the device's state has been read, nothing counts as downloaded. */
const UNKNOWN_PROGRESS: DownloadProgress = {stage: 'selling', completedFraction: 0};

/** Returns the progress of the download that `requiredData` waits for, or null if it is complete. */
export function useDownloadProgress(requiredData: RequiredData): DownloadProgress | null {
  const {roles} = useShopProfile().staff;
  // Every sale and every sync changes the state. Selecting the progress keeps those from rendering.
  const {progress} = useGetDownloadStateQuery(undefined, {
    selectFromResult: ({data: state}) => ({
      progress: state ? getDownloadProgress(state, requiredData, roles) : UNKNOWN_PROGRESS,
    }),
  });
  return progress;
}
