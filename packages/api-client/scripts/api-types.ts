import openapiTypeScript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

export const API_TYPES_URL = new URL('../generated/openapi.ts', import.meta.url);
export const OPENAPI_URL = new URL('../../../server/openapi.json', import.meta.url);

const HEADER =
  '// Generated from server/openapi.json by `npm run generate -w @tuckleaf/api-client`.\n\n';

export async function generateApiTypes(): Promise<string> {
  const source = HEADER + astToString(await openapiTypeScript(OPENAPI_URL));
  return format(source, { ...(await resolveConfig(API_TYPES_URL)), parser: 'typescript' });
}
