import {defineMessages} from '../defineMessages';

export const home = defineMessages({en: {}, bn: {}});
