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
import {savePhoto} from './savePhoto';

const JSON_OVERHEAD_BYTES = 1024;
const BUYER_ONLY_PHOTO_TYPES: PhotoType[] = ['nid', 'trade_in'];

export function registerPhotoRoutes(app: RouteScope, context: ServerContext): void {
  const {store, cipher} = context;
  const params = z.object({photoId: idSchema});

  // No role is required, because a device also uploads the photos that its earlier users took.
  app.put(
    '/photos/:photoId',
    {
      config: {allowsSignedOutDevice: true},
      bodyLimit: MAX_PHOTO_BASE64_LENGTH + JSON_OVERHEAD_BYTES,
      schema: {params, body: photoSchema},
    },
    async ({session, params: {photoId}, body}, reply) => {
      await savePhoto(context, session.businessId, photoId, body);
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
