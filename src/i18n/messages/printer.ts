import {defineMessages} from '../defineMessages';

export const printer = defineMessages({en: {}, bn: {}});
