import {
  commitOperationWithPhotos,
  loadPhoto,
  type OperationWithPhotos,
} from '../services/photo.service';
import {api, createQueryFn} from './api';

export const {useLoadPhotoQuery, useCommitOperationWithPhotosMutation} = api.injectEndpoints({
  endpoints: builder => ({
    // A photo never changes, so the query provides no tags.
    loadPhoto: builder.query<string, string>({queryFn: createQueryFn(loadPhoto)}),
    commitOperationWithPhotos: builder.mutation<void, OperationWithPhotos>({
      queryFn: createQueryFn(commitOperationWithPhotos),
    }),
  }),
});
