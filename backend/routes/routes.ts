import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services';

export type Routes = FastifyPluginAsyncZod<{ services: Services }>;
