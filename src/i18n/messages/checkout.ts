import {defineMessages} from '../defineMessages';

export const checkout = defineMessages({en: {}, bn: {}});
