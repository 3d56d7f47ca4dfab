import {normalizeSearchText} from '../text/search';

const SUCCESS_PATTERN =
  /^((transaction|payment|লেনদেন) )?(success(ful)?|succeeded|completed?|approved|paid|settled|captured|confirmed|সফল|সম্পন্ন)$/;
const FAILURE_PATTERN =
  /fail|declined|cancel|rejected|reversed|void|expired|unsuccessful|pending|initiated|refunded|aborted|ব্যর্থ|বাতিল/;

export function classifyStatus(statusText: string): 'success' | 'failure' | 'unknown' {
  const status = normalizeSearchText(statusText);
  if (SUCCESS_PATTERN.test(status)) {
    return 'success';
  }
  return FAILURE_PATTERN.test(status) ? 'failure' : 'unknown';
}
