import {z} from 'zod';
import {LIMITS} from '../validation/limits';

export const PHOTO_TYPES = ['product', 'claim', 'trade_in', 'nid'] as const;
export type PhotoType = (typeof PHOTO_TYPES)[number];

export const MAX_PHOTO_BASE64_LENGTH = Math.ceil(LIMITS.photoBytes / 3) * 4;

/** The bytes FF D8 FF, with which every JPEG file starts. */
const JPEG_BASE64_PREFIX = '/9j/';

/** A pattern that matched the whole text instead could overflow the backtracking stack. */
const BASE64_VIOLATION_PATTERN = /[^A-Za-z0-9+/=]|=[^=]|={3}/;

/** The body of the idempotent `PUT /photos/:photoId` and the response of `GET /photos/:photoId`. */
export const photoSchema = z.object({
  photoType: z.enum(PHOTO_TYPES),
  jpegBase64: z
    .string()
    .max(MAX_PHOTO_BASE64_LENGTH, {abort: true})
    .startsWith(JPEG_BASE64_PREFIX)
    .refine(text => !BASE64_VIOLATION_PATTERN.test(text), 'jpegBase64 is not base64'),
});
export type Photo = z.output<typeof photoSchema>;
