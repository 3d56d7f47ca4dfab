import {defineMessages} from '../defineMessages';

export const reports = defineMessages({en: {}, bn: {}});
