import fc from 'fast-check';
import { expect, it } from 'vitest';
import { benchmarkCases } from '../bench/cases/index.ts';
import openApi from '../openapi.json' with { type: 'json' };
import { createPopulatedOrganisation } from './support/populated-organisation.ts';
import { replaceField } from './support/request-fields.ts';
import { createTestServer } from './support/test-server.ts';

const SEED = 20_270_108;

const WRONG_TYPES = [null, '', true, 7, [], { key: 'value' }];
const NUMBERS = [0, -1, 0.0001, 999_999, 99_999_999_999, Number.MAX_SAFE_INTEGER, 1e308];
const VALUES_BY_KIND = {
  number: NUMBERS,
  integer: NUMBERS,
  boolean: [false],
  array: [[null], [[]], Array(5000).fill('x')],
  object: [{}],
  uuid: ['00000000-0000-4000-8000-000000000000'],
  date: ['0000-01-01', '1900-01-01', '2026-02-30', '2199-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '2026-06-10T25:00:00Z', '2199-12-31T23:59:59-12:00'],
  binary: [
    new File([], 'empty.csv'),
    new File([new Uint8Array([0xff, 0xd8, 0xff, 0])], '../\u202e.jpg'),
    new File(['PK\x03\x04'], 'a.xlsx'),
  ],
  string: [
    ' ',
    'x'.repeat(190),
    'x'.repeat(12_000),
    'a\u0000b\r\n',
    '\ud800',
    '👩🏽‍⚕️ \u202e李 ع',
    '__proto__',
    `"'%_*{{x}}<b>`,
    ...fc.sample(fc.string({ unit: 'binary', minLength: 3 }), { seed: SEED, numRuns: 2 }),
  ],
};

/** Returns each field of `schema`, at any depth, with the unusual values to send in it. */
function listFieldValues(schema, path) {
  if (schema.$ref) return listFieldValues(openApi.components.schemas[schema.$ref.split('/').at(-1)], path);
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap((variant) => listFieldValues(variant, path));

  const values = schema.enum ?? VALUES_BY_KIND[schema.format] ?? VALUES_BY_KIND[[schema.type].flat()[0]];
  if (!values) return [];
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    { path, values: [...WRONG_TYPES, ...values] },
    ...children.flatMap(([name, child]) => listFieldValues(child, [...path, name])),
  ];
}

function listOperationFields({ parameters = [], requestBody }) {
  return [
    ...parameters.flatMap(({ name, schema, in: location }) =>
      listFieldValues(schema, [location === 'path' ? 'params' : 'query', name]),
    ),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => listFieldValues(schema, ['body'])),
  ];
}

async function listServerErrors(client, operation) {
  const { operationId, createRequest } = benchmarkCases.find(
    (candidate) => candidate.operationId === operation.operationId,
  );
  const serverErrors = [];
  let validRequest;
  for (const { path, values } of listOperationFields(operation)) {
    for (const value of values) {
      validRequest ??= await createRequest(client.tools);
      const { status } = await client.measureRequest(operationId, replaceField(validRequest, path, value));
      if (status >= 500)
        serverErrors.push(`${operationId} ${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`);
      // A successful write can make the same request invalid.
      if (status < 300) validRequest = undefined;
    }
  }
  return serverErrors;
}

it.each(['get', 'post', 'put', 'patch', 'delete'])(
  'answers unusual input to every %s operation without a server error',
  { timeout: 600_000 },
  async (method) => {
    const client = await createPopulatedOrganisation(await createTestServer(), SEED);
    const operations = Object.values(openApi.paths).flatMap((pathItem) => pathItem[method] ?? []);
    const serverErrors = [];

    for (const operation of operations) serverErrors.push(...(await listServerErrors(client, operation)));

    expect(serverErrors).toEqual([]);
  },
);
