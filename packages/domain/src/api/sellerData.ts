import {z} from 'zod';
import {LANGUAGES} from '../entities/shop';
import {idSchema, oneTimeCodeSchema, phoneSchema} from '../validation/fields';

/** The body of `POST /seller-otp/request`. */
export const sellerCodeRequestSchema = z.object({
  tradeInId: idSchema,
  phone: phoneSchema,
  language: z.enum(LANGUAGES),
});
export type SellerCodeRequest = z.output<typeof sellerCodeRequestSchema>;

/**
 * The body of `POST /seller-otp/verify`. The server records a trade-in as verified by `otp` only
 * if this call succeeded for its id and phone.
 */
export const sellerCodeVerificationSchema = z.object({
  tradeInId: idSchema,
  phone: phoneSchema,
  code: oneTimeCodeSchema,
});
export type SellerCodeVerification = z.output<typeof sellerCodeVerificationSchema>;

/** The response of `GET /trade-ins/:tradeInId/identity`, served to the owner and buyers. */
export interface SellerIdentity {
  tradeInId: string;
  sellerNid: string;
  nidPhotoId: string;
}
