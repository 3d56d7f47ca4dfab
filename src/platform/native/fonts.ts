import {Platform} from 'react-native';
import {MainBundlePath, readFile, readFileAssets} from 'react-native-fs';
import type {FontWeight} from '..';

const FONT_FILE_NAMES: Record<FontWeight, string> = {
  regular: 'NotoSansBengali-Regular.ttf',
  bold: 'NotoSansBengali-Bold.ttf',
};

export function readFontBase64(fontWeight: FontWeight): Promise<string> {
  const fileName = FONT_FILE_NAMES[fontWeight];
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${fileName}`, 'base64')
    : readFile(`${MainBundlePath}/${fileName}`, 'base64');
}
