import {z} from 'zod';
import {WALLET_METHODS} from '../entities/payments';
import {ROLES} from '../entities/shop';
import {createChangesSchema} from '../operations/fieldChanges';
import {emailSchema, nameSchema, noteSchema} from '../validation/fields';
import {createIssueParams} from '../validation/validationCodes';

const rolesSchema = z.array(z.enum(ROLES)).min(1, createIssueParams('required')).max(ROLES.length);

/** The body of `POST /staff`, which returns the `Staff` row. */
export const newStaffSchema = z.object({name: nameSchema, email: emailSchema, roles: rolesSchema});
export type NewStaff = z.output<typeof newStaffSchema>;

/** The body of `PATCH /staff/:staffId`, which returns the `Staff` row. */
export const staffChangesSchema = createChangesSchema(
  z.object({name: nameSchema, roles: rolesSchema, active: z.boolean()}),
);
export type StaffChanges = z.output<typeof staffChangesSchema>;

/** The methods for which a shop has a merchant account and receives statements. */
export const PAYMENT_PROVIDERS = [...WALLET_METHODS, 'card'] as const;
export type PaymentProvider = (typeof PAYMENT_PROVIDERS)[number];

export const GATEWAYS = [...PAYMENT_PROVIDERS, 'sms'] as const;
export type Gateway = (typeof GATEWAYS)[number];

/** The body of `PUT /credentials/:gateway`. No route returns these values. */
export const gatewayCredentialsSchema = z.object({
  /** The merchant id of a payment provider, or the optional sender id of the SMS gateway. */
  accountId: nameSchema.nullable(),
  apiKey: noteSchema,
  apiSecret: noteSchema.nullable(),
});
export type GatewayCredentials = z.output<typeof gatewayCredentialsSchema>;

/** `GET /credentials` returns `{credentials: CredentialStatus[]}` for the configured gateways. */
export interface CredentialStatus {
  gateway: Gateway;
  updatedAt: string;
}
