import {defineMessages} from '../defineMessages';

export const tradeIn = defineMessages({en: {}, bn: {}});
