import { expect, test } from 'vitest';
import { ENDPOINTS } from '../../../src/protocol/endpoints';
import { WRITE_SHAPES } from '../../../src/protocol/write';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';

const backend = await backendForSuite();

test('the OpenAPI description has every route and write, with their limits', async () => {
  const { paths } = (await rawCall(backend, 'GET /openapi.json')).body;
  for (const [name, { method, url }] of Object.entries(ENDPOINTS)) {
    expect(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]).toMatchObject({
      operationId: name,
      responses: { 200: {} },
    });
  }

  const writes =
    paths['/sync'].post.requestBody.content['application/json'].schema.properties.writes.items
      .oneOf;
  expect(writes).toHaveLength(Object.keys(WRITE_SHAPES).length);
  expect(writes[0].properties.data).toMatchObject({
    required: ['name', 'type'],
    properties: { name: { minLength: 1, maxLength: 40 } },
  });
});
