import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../../../src/domain/common/limits';
import { syncRequestSchema } from '../../../src/protocol/syncMessages';
import { writeSchema } from '../../../src/protocol/write';

/** Serves `/openapi.json`, generated from the schemas of the routes that are registered after it. */
export async function describeApi(app: FastifyInstance, currentYear: number): Promise<void> {
  // The route checks writes one by one, with the schema that is shown here in their place.
  const writes = z.array(writeSchema(currentYear)).max(LIMITS.writesPerRequest).optional();
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cranklight API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform(
        route.schema.body === syncRequestSchema
          ? { ...route, schema: { ...route.schema, body: syncRequestSchema.extend({ writes }) } }
          : route,
      ),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
