import { createDevDependencies, DATABASE_URL } from '../dev/dependencies';
import { buildApp } from '../src/app';
import { openDatabase } from '../src/database/connection';

interface OpenApiDocument {
  components: { schemas: Record<string, unknown> };
}

/** The Zod transform emits an input and an output variant of every schema, used or not. */
function removeUnusedSchemas(document: OpenApiDocument): OpenApiDocument {
  const json = JSON.stringify(document);
  const entries = Object.entries(document.components.schemas);
  const usedEntries = entries.filter(([name]) => json.includes(`"#/components/schemas/${name}"`));
  if (usedEntries.length === entries.length) return document;
  const components = { ...document.components, schemas: Object.fromEntries(usedEntries) };
  return removeUnusedSchemas({ ...document, components });
}

export async function createOpenApiJson(): Promise<string> {
  // The pool connects on its first query, and this function makes none.
  const app = await buildApp(createDevDependencies(openDatabase(DATABASE_URL), () => undefined));
  await app.ready();
  const document = removeUnusedSchemas(app.swagger() as OpenApiDocument);
  await app.close();
  return JSON.stringify(document);
}
