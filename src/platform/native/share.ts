import type Share from 'react-native-share';
import type {Platform} from '..';

function convertToFileUrl(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function createFileSharer(
  share: Pick<typeof Share, 'open'>,
  operatingSystem: string,
): Platform['shareFiles'] {
  return async files => {
    const mimeTypes = [...new Set(files.map(file => file.mimeType))];
    const urls = files.map(file => convertToFileUrl(file.filePath));
    const {success} = await share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
      failOnCancel: false,
    });
    // On Android the library sends the chooser's callback by class to `TargetChosenReceiver`, which
    // no manifest declares. `success` then depends on the chosen app's result, and an app that sets
    // none returns RESULT_CANCELED, exactly as a dismissed sheet does.
    return success || operatingSystem === 'android';
  };
}
