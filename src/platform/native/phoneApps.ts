import {Linking, Platform} from 'react-native';

/** `openURL` rejects if no app handles `url`. Unlike `canOpenURL`, it needs no manifest entry. */
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export function dialPhone(phone: string): Promise<boolean> {
  return openUrl(`tel:${phone}`);
}

export function composeSms(phone: string, text: string): Promise<boolean> {
  const bodySeparator = Platform.OS === 'ios' ? '&' : '?';
  return openUrl(`sms:${phone}${bodySeparator}body=${encodeURIComponent(text)}`);
}
