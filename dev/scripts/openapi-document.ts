import { areaOf, contract, errorSchema, hasBody, type Route, type RouteName } from '@sitehand/core';
import { z } from 'zod';
import project from '../../package.json' with { type: 'json' };

type JsonSchema = z.core.JSONSchema.JSONSchema;

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema }) {
      // A format says it more briefly than its pattern, and any answer may gain fields.
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    },
  });
  return described;
}

const json = (schema: object): object => ({ 'application/json': { schema } });

function requestOf(route: Route): object {
  const { properties = {}, required = [], ...input } = schemaOf(route.input, 'input');
  const inPath = (name: string): boolean => route.path.split('/').includes(`:${name}`);
  const inBody = (name: string): boolean => hasBody(route) && !inPath(name);
  const fields = Object.entries(properties);
  const parameters = fields
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      in: inPath(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  if (!hasBody(route)) return { parameters };
  if (input.oneOf) return { requestBody: { content: json(input) } };

  const body = {
    ...input,
    properties: Object.fromEntries(fields.filter(([name]) => inBody(name))),
    required: required.filter(inBody),
  };
  if (!route.upload) return { parameters, requestBody: { content: json(body) } };
  body.properties.file = {
    type: 'string',
    format: 'binary',
    description: `Up to ${route.upload.maxMb} MB`,
  };
  body.required.push('file');
  return { parameters, requestBody: { content: { 'multipart/form-data': { schema: body } } } };
}

function successesOf({ answer, output }: Route): object {
  if (answer === 'file')
    return {
      200: { description: 'The file' },
      206: { description: 'The range that was asked for' },
    };
  const content = json(schemaOf(output, 'output'));
  if (answer === 'accepted') return { 202: { description: 'Begun', content } };
  if (answer === 'created') {
    return {
      201: { description: 'Created', content },
      200: { description: 'This id was sent before: the same body as for 201' },
    };
  }
  return { 200: { description: 'Success', content } };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(contract)) {
    const { access, summary } = route;
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId: name,
      tags: [areaOf(name as RouteName)],
      summary,
      ...(typeof access !== 'string' && { description: `For the role ${access.join(' or ')}.` }),
      ...(access === 'anyone' && { security: [] }),
      ...requestOf(route),
      responses: { ...successesOf(route), default: { $ref: '#/components/responses/Error' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sitehand', version: project.version },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'Its message is fit to show',
          content: json(schemaOf(errorSchema, 'output')),
        },
      },
    },
  };
}
