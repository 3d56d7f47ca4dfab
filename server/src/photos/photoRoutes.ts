import {
  ApiError,
  idSchema,
  MAX_PHOTO_BASE64_LENGTH,
  photoSchema,
  type Photo,
  type PhotoType,
} from '@torit/domain';
import {z} from 'zod';
import {assertRole} from '../auth/sessions';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';

const JSON_OVERHEAD_BYTES = 1024;
const BUYER_ONLY_PHOTO_TYPES: PhotoType[] = ['nid', 'trade_in'];

export function registerPhotoRoutes(app: RouteScope, {store, cipher}: ServerContext): void {
  const params = z.object({photoId: idSchema});

  // No role is required, because a device also uploads the photos that its earlier users took.
  app.put(
    '/photos/:photoId',
    {bodyLimit: MAX_PHOTO_BASE64_LENGTH + JSON_OVERHEAD_BYTES, schema: {params, body: photoSchema}},
    async (request, reply) => {
      const {businessId} = request.session;
      const {photoId} = request.params;
      const {photoType, jpegBase64} = request.body;
      const encryptedJpeg = cipher.encryptBytes(businessId, Buffer.from(jpegBase64, 'base64'));
      await runWithBusinessLock(store, businessId, async transaction => {
        if (!(await transaction.hasRow('photos', 'id', photoId))) {
          await transaction.insertRows('photos', [{id: photoId, photoType}]);
          await transaction.insertRows('photoContents', [{id: photoId, encryptedJpeg}]);
        }
      });
      return reply.status(204).send();
    },
  );

  app.get(
    '/photos/:photoId',
    {schema: {params}},
    async ({session, params: {photoId}}): Promise<Photo> => {
      const {photo, content} = await store.readSnapshot(session.businessId, async transaction => ({
        photo: await transaction.getRow('photos', photoId),
        content: await transaction.getRow('photoContents', photoId),
      }));
      if (!photo || !content) {
        throw new ApiError('not_found', `photo ${photoId} does not exist`);
      }
      if (BUYER_ONLY_PHOTO_TYPES.includes(photo.photoType)) {
        assertRole(session, 'buyer');
      }
      const jpeg = cipher.decryptBytes(session.businessId, content.encryptedJpeg);
      return {photoType: photo.photoType, jpegBase64: jpeg.toString('base64')};
    },
  );
}
