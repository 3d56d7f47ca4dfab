// Codes keep ASCII digits in Bengali too, so that a phone's keyboard can offer to fill them in.
import type {Language} from '@torit/domain';
import type {MailMessage} from './mailer';

export function buildSignInMail(email: string, code: string, language: Language): MailMessage {
  if (language === 'bn') {
    return {
      to: email,
      subject: 'তড়িৎ সাইন-ইন কোড',
      text: `আপনার তড়িৎ সাইন-ইন কোড: ${code}\n\nকোডটি ১০ মিনিটের মধ্যে একবার ব্যবহার করা যাবে। কাউকে জানাবেন না। আপনি কোড না চাইলে এই ইমেইল উপেক্ষা করুন।`,
    };
  }
  return {
    to: email,
    subject: 'Your Torit sign-in code',
    text: `Your Torit sign-in code: ${code}\n\nIt works once, within 10 minutes. Do not share it. If you did not ask for it, ignore this email.`,
  };
}

export function buildSellerCodeText(
  businessName: string,
  code: string,
  language: Language,
): string {
  return language === 'bn'
    ? `যাচাই কোড: ${code}। ডিভাইস বিক্রি করতে ১০ মিনিটের মধ্যে কোডটি ${businessName}-কে জানান।`
    : `Verification code: ${code}. To sell your device, give it to ${businessName} within 10 minutes.`;
}
