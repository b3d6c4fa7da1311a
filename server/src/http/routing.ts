import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Backend } from '../services/backend';

/** One resource's routes. Each parses, calls one service and answers. */
export type Routes = FastifyPluginCallbackZod<{ backend: Backend }>;

/** The response schema of a call that answers with no body. */
export const noContent = z.undefined().describe('Done');
