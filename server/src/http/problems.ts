import { type Problem, fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import { limits } from '@expense-approval/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import type { Logger } from '../services/backend';
import { isDatabaseUnavailable, loggable } from '../services/faults';
import { Refusal, invalid, notFound } from '../services/refusal';

/** A megabyte of unknown keys would otherwise be answered with many megabytes of errors. */
const mostFieldErrors = 1000;

function refusalOfInput(error: z.ZodError): Refusal {
  return invalid(fieldErrorsOf(error).slice(0, mostFieldErrors));
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    // A path that could name nothing is answered like one that names nothing.
    return { error: httpPart === 'params' ? notFound() : refusalOfInput(result.error) };
  };

/** Fastify's own messages can quote the input, so only their status is used. */
function refusalOf(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 403 || status === 404 || status === 414) return notFound();
  if (status === 413) {
    const errors = [{ path: '', code: 'tooLarge' as const, limit: limits.jsonBytes }];
    return new Refusal('tooLarge', 'A request body may have 1 MB', { errors });
  }
  if (status === 415) return new Refusal('unsupportedType', 'This call does not take that content type');
  return status < 500 ? new Refusal('malformed', 'The request could not be read') : undefined;
}

function faultOf(error: FastifyError): Refusal {
  return isDatabaseUnavailable(error)
    ? new Refusal('unavailable', 'The database is not available; try again shortly')
    : new Refusal('internal', 'Something went wrong on the server');
}

export function sendProblem(reply: FastifyReply, problem: Problem): void {
  if (problem.retryAfterSeconds) reply.header('retry-after', problem.retryAfterSeconds);
  if (problem.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  reply.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

export function problemHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const refusal = refusalOf(error);
    if (!refusal) {
      // The route's pattern, not its address, which can hold a device token or a search.
      const call = { method: request.method, route: request.routeOptions.url, employeeId: request.actor?.id };
      log.error({ ...call, causes: loggable(error) }, 'A call failed');
    }
    sendProblem(reply, (refusal ?? faultOf(error)).problem);
  };
}
