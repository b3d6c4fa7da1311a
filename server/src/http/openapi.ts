import { problemSchema } from '@expense-approval/core/contracts/problem';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const problem = {
  description: 'A refusal or a fault',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Describes the routes that are registered after it, at /openapi.json. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Expense Approval', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform({ schema, ...document }) {
      const response = Object.assign({ default: problem }, schema?.response);
      const security = document.route.config?.public ? [] : undefined;
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
    },
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => api.swagger());
}
