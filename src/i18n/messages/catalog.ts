import {defineMessages} from '../defineMessages';

export const catalog = defineMessages({en: {}, bn: {}});
