import { deepStrictEqual } from 'node:assert';
import type { FastifyInstance } from 'fastify';

const asSent = (answer: unknown) => JSON.parse(JSON.stringify(answer));

/** Fails any call whose answer is not what its route's schema documents, an undocumented field included. */
export function checkAnswers(app: FastifyInstance): void {
  app.addHook('preSerialization', async ({ method, routeOptions }, { statusCode }, answer) => {
    const schema = routeOptions.schema?.response?.[statusCode];
    try {
      if (schema) deepStrictEqual(asSent(answer), asSent(schema.parse(asSent(answer))));
    } catch (error) {
      console.error(`${method} ${routeOptions.url} answered against its schema:`, error.message);
      throw error;
    }
    return answer;
  });
}
