import {defineMessages} from '../defineMessages';

export const customers = defineMessages({en: {}, bn: {}});
