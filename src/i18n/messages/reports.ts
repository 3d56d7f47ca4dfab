import {defineMessages} from '../defineMessages';

export const reports = defineMessages({
  en: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    branch: 'Branch',
    allBranches: 'All branches',
  },
  bn: {previousMonth: 'আগের মাস', nextMonth: 'পরের মাস', branch: 'শাখা', allBranches: 'সব শাখা'},
});
