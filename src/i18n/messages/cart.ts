import {defineMessages} from '../defineMessages';

export const cart = defineMessages({en: {}, bn: {}});
