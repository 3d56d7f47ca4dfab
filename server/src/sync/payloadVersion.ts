import {ApiError, PAYLOAD_VERSION, PAYLOAD_VERSION_HEADER} from '@torit/domain';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';

/** A build with payload version 1 sends no header. */
const headerSchema = z.coerce.number().int().positive().default(1);

/** Fails the whole request: unlike a rejection, that leaves every operation in the outbox. */
export function assertCurrentPayloadVersion(payloadVersion: number): void {
  if (payloadVersion !== PAYLOAD_VERSION) {
    throw new ApiError(
      payloadVersion < PAYLOAD_VERSION ? 'app_outdated' : 'server_outdated',
      `payloadVersion ${payloadVersion} differs from the server's ${PAYLOAD_VERSION}`,
    );
  }
}

export function getPayloadVersion({headers}: FastifyRequest): number {
  const {data} = headerSchema.safeParse(headers[PAYLOAD_VERSION_HEADER]);
  if (data === undefined) {
    throw new ApiError(
      'invalid_request',
      `header ${PAYLOAD_VERSION_HEADER} is not a positive integer`,
    );
  }
  return data;
}
