// The API reference, made from the contract.
import { api, errorReply, type Route } from '@matchmaking/contract';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import manifest from '../package.json';

const routes = Object.entries<Route>(api).sort(([, a], [, b]) =>
  a.path < b.path ? -1 : Number(a.path > b.path),
);

const CALLERS = {
  open: 'anyone',
  anyToken: 'any token',
  signup: 'sign-up token',
  recheck: 'recheck token',
  member: 'member',
};

function schemaOf(type: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  return { ...z.toJSONSchema(type, { io }), $schema: undefined };
}

const json = (schema: object): object => ({ 'application/json': { schema } });
const binary = { type: 'string', contentMediaType: 'application/octet-stream' };

function parametersOf(place: 'path' | 'query', shape: z.ZodObject | undefined): object[] {
  if (!shape) return [];
  const { properties = {}, required = [] } = schemaOf(shape, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf({ body, file }: Route): object | undefined {
  if (body) return { required: true, content: json(schemaOf(body, 'input')) };
  if (file !== 'upload') return undefined;
  const schema = { type: 'object', required: ['photo'], properties: { photo: binary } };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successOf({ reply, file }: Route): object {
  if (reply) return { 200: { description: 'Done', content: json(schemaOf(reply, 'output')) } };
  if (file === 'download') return { 200: { description: 'The photo', content: { 'image/jpeg': {} } } };
  return { 204: { description: 'Done' } };
}

function openApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      security: route.access === 'open' ? [] : undefined,
      parameters: [...parametersOf('path', route.params), ...parametersOf('query', route.query)],
      requestBody: requestBodyOf(route),
      responses: { ...successOf(route), default: { $ref: '#/components/responses/Refusal' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Matchmaking Network', version: manifest.version },
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'Refused or failed', content: json(schemaOf(errorReply, 'output')) },
      },
    },
  };
}

function routeTable(): string {
  const rows = routes.map(
    ([, { method, path, access = 'member', summary }]) =>
      `| \`${method} ${path}\` | ${CALLERS[access]} | ${summary} |`,
  );
  return ['| Route | Caller | Does |', '| - | - | - |', ...rows].join('\n');
}

const ROUTES_HEADING = '\n## Routes\n';

/** What each file should hold. Of `docs/api.md`, only the last section is generated. */
export async function apiDocs(manual: string): Promise<Record<string, string>> {
  const filepath = 'docs/api.md';
  const markdown = `${manual.split(ROUTES_HEADING)[0]}${ROUTES_HEADING}\n${routeTable()}\n`;
  return {
    [filepath]: await format(markdown, { ...(await resolveConfig(filepath)), filepath }),
    'docs/openapi.json': `${JSON.stringify(openApi(), null, 2)}\n`,
  };
}
