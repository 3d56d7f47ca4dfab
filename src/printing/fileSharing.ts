import type {Platform, Unsubscribe} from '../platform';
import type {SharedFile, TemporaryFiles} from '../platform/files';

type SharingPlatform = Pick<Platform, 'clock' | 'shareFiles' | 'temporaryFiles'>;

/** The receiving app may read a file after the share sheet closes, such as to upload it. */
const SHARED_FILE_LIFETIME_MS = 30 * 60_000;
const CLEANUP_INTERVAL_MS = 60_000;

/** A directory is listed only after its share sheet has closed, so none that is in use expires. */
const sharedDirectories = new Set<{
  temporaryFiles: TemporaryFiles;
  directoryPath: string;
  expiryTimeMs: number;
}>();

/** Whatever cannot be deleted now is deleted at the next launch. */
function ignoreDeletionError(): void {}

/**
 * Lets `writeFiles` fill a new directory, and opens the share sheet with the files that it returns.
 * The directory is deleted at once after a failure, and otherwise by `startTemporaryFileCleanup`.
 * Resolves as `shareFiles` does.
 */
export async function shareTemporaryFiles(
  {clock, shareFiles, temporaryFiles}: SharingPlatform,
  writeFiles: (directoryPath: string) => Promise<SharedFile[]>,
): Promise<boolean> {
  const directoryPath = await temporaryFiles.createDirectory();
  try {
    const isShared = await shareFiles(await writeFiles(directoryPath));
    const expiryTimeMs = clock.getCurrentTime().getTime() + SHARED_FILE_LIFETIME_MS;
    sharedDirectories.add({temporaryFiles, directoryPath, expiryTimeMs});
    return isShared;
  } catch (error) {
    await temporaryFiles.deleteDirectory(directoryPath).catch(ignoreDeletionError);
    throw error;
  }
}

function deleteExpiredDirectories(currentTime: Date): void {
  for (const directory of sharedDirectories) {
    if (directory.expiryTimeMs <= currentTime.getTime()) {
      sharedDirectories.delete(directory);
      directory.temporaryFiles.deleteDirectory(directory.directoryPath).catch(ignoreDeletionError);
    }
  }
}

/** Deletes the files of earlier launches, then each shared directory as it expires. Call it at launch. */
export function startTemporaryFileCleanup({clock, temporaryFiles}: SharingPlatform): Unsubscribe {
  temporaryFiles.deleteAllDirectories().catch(ignoreDeletionError);
  const intervalId = setInterval(
    () => deleteExpiredDirectories(clock.getCurrentTime()),
    CLEANUP_INTERVAL_MS,
  );
  return () => clearInterval(intervalId);
}
