import { readdirSync, readFileSync } from 'node:fs';

import { generateDrizzleJson } from 'drizzle-kit/api';
import { expect, it } from 'vitest';

import openApi from '../../openapi.json';
import { createOpenApiJson } from '../../scripts/openapi-document';
import * as schema from '../../src/database/schema';

it('openapi.json matches the routes (npm run generate:openapi)', async () => {
  expect(openApi).toEqual(JSON.parse(await createOpenApiJson()));
});

it('the last migration matches the schema (npm run generate:migration)', () => {
  const fileName = readdirSync('migrations/meta')
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const snapshot = JSON.parse(readFileSync(`migrations/meta/${fileName}`, 'utf8'));
  expect(snapshot.tables).toEqual(JSON.parse(JSON.stringify(generateDrizzleJson(schema).tables)));
});

/** Returns the path of every open object, unbounded array and unbounded string under `node`. */
function findUnboundedSchemas(node, path) {
  if (typeof node !== 'object' || node === null) return [];
  if (node.$ref) {
    return findUnboundedSchemas(openApi.components.schemas[node.$ref.split('/').at(-1)], path);
  }
  const isUnbounded = {
    object: node.additionalProperties !== false,
    array: !node.maxItems,
    string: !(
      node.maxLength ||
      node.enum ||
      node.const ||
      (node.pattern && !/[*+]/.test(node.pattern))
    ),
  }[typeof node.type === 'string' ? node.type : ''];
  const nestedPaths = Object.entries(node).flatMap(([key, child]) =>
    findUnboundedSchemas(child, `${path}.${key}`),
  );
  return isUnbounded ? [path, ...nestedPaths] : nestedPaths;
}

it('every request body in openapi.json is strict and bounded', () => {
  const unboundedPaths = Object.entries(openApi.paths).flatMap(([path, { post }]) =>
    findUnboundedSchemas(post?.requestBody, path),
  );
  expect(unboundedPaths).toEqual([]);
});
