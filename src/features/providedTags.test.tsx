import {setUpShop} from '../../__tests__/support/fakeShop';
import {observeQueries, takeMissingTagMessages} from '../../__tests__/support/providedTags';
import {getShopProfile} from '../services/shop.service';
import {api, createQueryFn} from './api';
import {createSessionStore} from './store';

const queryFn = createQueryFn(session => getShopProfile(session.database.orm, session));

const {endpoints} = api.injectEndpoints({
  endpoints: builder => ({
    getWithAllTags: builder.query({queryFn, providesTags: ['businesses', 'branches', 'staff']}),
    getWithoutStaffTag: builder.query({queryFn, providesTags: ['businesses', 'branches']}),
  }),
});

test('of two concurrent queries, the check reports the one that lacks a tag', async () => {
  const {device} = await setUpShop();
  const store = await createSessionStore(device.session);
  observeQueries(device);

  await Promise.all([
    store.dispatch(endpoints.getWithAllTags.initiate()),
    store.dispatch(endpoints.getWithoutStaffTag.initiate()),
  ]);

  expect(takeMissingTagMessages()).toEqual(['providesTags of getWithoutStaffTag lacks staff']);
});
