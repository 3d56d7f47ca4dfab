import {defineMessages} from '../defineMessages';

export const inventory = defineMessages({en: {}, bn: {}});
