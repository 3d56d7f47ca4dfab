import {API_ERROR_STATUSES, ApiError, type ApiErrorBody} from '@torit/domain';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Names the first few of `issues`, of which a large body can have one per row. */
export function createValidationError(
  issues: FastifySchemaValidationError[],
  requestPartName: string,
): Error {
  const messages = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({instancePath, message}) => `${requestPartName}${instancePath} ${message}`);
  if (issues.length > messages.length) {
    messages.push(`and ${issues.length - messages.length} more`);
  }
  return new Error(messages.join(', '));
}

function buildErrorBody(error: FastifyError): ApiErrorBody {
  if (error instanceof ApiError) {
    return {code: error.code, message: error.message};
  }
  if (error.statusCode === API_ERROR_STATUSES.payload_too_large) {
    return {code: 'payload_too_large', message: error.message};
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return {code: 'invalid_request', message: error.message};
  }
  return {code: 'internal_error', message: 'the server failed to process the request'};
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = buildErrorBody(error);
  if (body.code === 'internal_error') {
    request.log.error({err: error}, 'request failed');
  }
  void reply.status(API_ERROR_STATUSES[body.code]).send(body);
}
