import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorBody } from '../../domain/fields';
import { version } from '../../package.json';

/** Describes the routes that are registered after it. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Barrier Access Control', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          response: {
            default: errorBody,
            ...(route.schema?.response as object | undefined),
          },
        },
      }),
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () =>
    app.swagger(),
  );
}
