import {defineMessages} from '../defineMessages';

export const reconciliation = defineMessages({en: {}, bn: {}});
