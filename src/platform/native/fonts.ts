import {Platform} from 'react-native';
import {MainBundlePath, readFile, readFileAssets} from 'react-native-fs';
import {FONT_FAMILIES, type FontName} from '../../assets/fontFamilies';

export function readFontBase64(fontName: FontName): Promise<string> {
  const fileName = `${FONT_FAMILIES[fontName]}.ttf`;
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${fileName}`, 'base64')
    : readFile(`${MainBundlePath}/${fileName}`, 'base64');
}
