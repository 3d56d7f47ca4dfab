import {defineMessages} from '../defineMessages';

export const warranty = defineMessages({en: {}, bn: {}});
