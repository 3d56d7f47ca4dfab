import {useListStaffQuery} from '../features/shopApi';
import {useFormatters} from './useFormatters';
import {joinDetails} from '../i18n/joinDetails';

/** Returns a function that gives a row's time and staff member: `7 Jan 2027, 3:10 PM · Sumon Mia`. */
export function useAuthorshipFormatter(): (row: {
  createdAt: string;
  staffId: string | null;
}) => string {
  const {formatDateTime} = useFormatters();
  const {data: staffMembers} = useListStaffQuery();
  return ({createdAt, staffId}) =>
    joinDetails(formatDateTime(createdAt), staffMembers?.find(staff => staff.id === staffId)?.name);
}
