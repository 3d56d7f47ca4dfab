import Share from 'react-native-share';
import type {SharedFile} from '../files';

function convertToFileUrl(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function shareFiles(files: SharedFile[]): Promise<boolean> {
  const mimeTypes = [...new Set(files.map(file => file.mimeType))];
  const urls = files.map(file => convertToFileUrl(file.filePath));
  const {success} = await Share.open({
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length === 1 ? {url: urls[0]} : {urls}),
    type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
    failOnCancel: false,
  });
  return success;
}
