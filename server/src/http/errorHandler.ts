import {API_ERROR_STATUSES, ApiError, type ApiErrorBody} from '@torit/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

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
