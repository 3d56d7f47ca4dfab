import {defineMessages} from '../defineMessages';

export const emi = defineMessages({en: {}, bn: {}});
