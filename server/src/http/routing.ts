import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Backend } from '../services/backend';

/** One resource's routes. Each parses, calls one service and answers. */
export type Routes = FastifyPluginCallbackZod<{ backend: Backend }>;
