import {defineMessages} from '../defineMessages';

export const sell = defineMessages({en: {}, bn: {}});
