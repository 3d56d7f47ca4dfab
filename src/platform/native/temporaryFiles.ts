import {appendFile, CachesDirectoryPath, exists, mkdir, unlink} from 'react-native-fs';
import {v4 as createUuid} from 'uuid';
import type {TemporaryFiles} from '../files';

/** On Android, react-native-share can share only from the cache directory. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

async function deleteDirectory(directoryPath: string): Promise<void> {
  if (await exists(directoryPath)) {
    await unlink(directoryPath);
  }
}

export const temporaryFiles: TemporaryFiles = {
  async createDirectory() {
    const directoryPath = `${ROOT_DIRECTORY}/${createUuid()}`;
    await mkdir(directoryPath);
    return directoryPath;
  },
  async appendFile(filePath, content, encoding) {
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/')));
    await appendFile(filePath, content, encoding);
  },
  deleteDirectory,
  deleteAllDirectories: () => deleteDirectory(ROOT_DIRECTORY),
};
