import {defineMessages} from '../defineMessages';

export const receipt = defineMessages({en: {}, bn: {}});
