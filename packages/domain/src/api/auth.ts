import {z} from 'zod';
import {LANGUAGES, type Branch, type Business, type Staff} from '../entities/shop';
import {businessFieldsSchema} from '../operations/shop/businessOperations';
import {
  addressSchema,
  emailSchema,
  idSchema,
  nameSchema,
  oneTimeCodeSchema,
  slugSchema,
} from '../validation/fields';

/** Every request for a business names its tenant key in these two headers. */
export const BUSINESS_ID_HEADER = 'x-business-id';
export const BUSINESS_SLUG_HEADER = 'x-business-slug';

/** The comma-separated tokens of the device's other staff members. Each proves its holder. */
export const STAFF_TOKENS_HEADER = 'x-staff-tokens';

/** Only a device and the server know its `deviceId`, so presenting it identifies the device. */
const deviceKeySchema = z.object({businessId: idSchema, deviceId: idSchema});
export type DeviceKey = z.output<typeof deviceKeySchema>;

export const MAX_DEVICE_KEY_COUNT = 10;

/** One key for each database on the phone. */
const deviceKeysSchema = z.array(deviceKeySchema).max(MAX_DEVICE_KEY_COUNT).optional();

/** The body of `POST /auth/otp/request`. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
  deviceKeys: deviceKeysSchema,
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

/** The body of `POST /auth/otp/verify`. */
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  deviceKeys: deviceKeysSchema,
});
export type CodeVerification = z.output<typeof codeVerificationSchema>;

export interface Membership {
  business: Business;
  staff: Staff;
  branches: Branch[];
}

/** The response of `POST /auth/otp/verify`. */
export interface SignInResult {
  /** Good only for `POST /businesses` and `POST /devices`, until the latter binds it. */
  token: string;
  /** The businesses in which the email belongs to an active staff member. */
  memberships: Membership[];
  /** The businesses in which it belongs to a deactivated one. */
  deactivatedBusinessNames: string[];
}

/** The body of `POST /businesses`, which returns the owner's `Membership`. */
export const newBusinessSchema = businessFieldsSchema.extend({
  slug: slugSchema,
  ownerName: nameSchema,
  branchName: nameSchema,
  branchAddress: addressSchema,
});
export type NewBusiness = z.output<typeof newBusinessSchema>;

/**
 * The body of `POST /devices`, which binds the token to the business in the headers and to
 * `deviceId`. Each local database has its own `deviceId`, and a known one keeps its number.
 */
export const deviceRegistrationSchema = z.object({deviceId: idSchema, branchId: idSchema});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

/**
 * `signed_out`: an owner has signed the device out, so it can only deliver what it has queued.
 * `retired`: signed out, and not expected to deliver anything.
 */
export const DEVICE_STATUSES = ['active', 'signed_out', 'retired'] as const;
export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

/** The response of `POST /devices`. */
export interface RegisteredDevice {
  id: string;
  deviceNumber: number;
  branchId: string;
  /** The server's time of the last pull, which a device makes only with an empty outbox. */
  lastSyncedAt: string | null;
  status: DeviceStatus;
  /** The operations and photos that only the device holds. Null until it erases its copy of the shop. */
  undeliveredCount: number | null;
}

/** A device as other devices see it. */
export type DeviceSummary = Omit<RegisteredDevice, 'id'>;

/** `GET /devices` returns `{devices: DeviceWithStaff[]}`. */
export interface DeviceWithStaff extends DeviceSummary {
  /** The staff who hold a token on the device. */
  staffNames: string[];
}

/** The body of `PATCH /devices/:deviceNumber`. Only a new sign-in makes a device active again. */
export const deviceChangesSchema = z.object({status: z.enum(DEVICE_STATUSES).exclude(['active'])});
export type DeviceChanges = z.output<typeof deviceChangesSchema>;

/** The body of `POST /devices/status`. */
export const deviceStatusRequestSchema = z.object({deviceId: idSchema});

export interface DeviceStatusResponse {
  isErasureRequired: boolean;
}

/** The body of `POST /devices/erasure`. */
export const erasureReportSchema = deviceStatusRequestSchema.extend({
  undeliveredCount: z.int32().min(0),
});
export type ErasureReport = z.output<typeof erasureReportSchema>;
