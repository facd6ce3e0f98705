// Writes one RTK Query module per tag of server/openapi.json.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { generateEndpoints } from '@rtk-query/codegen-openapi';

const SCHEMA_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/api/generated';

/** The generator names the argument after a referenced schema, else `body`. */
function wrapBodySchema(operation) {
  for (const media of Object.values(operation.requestBody?.content ?? {})) {
    media.schema = { oneOf: [media.schema] };
  }
}

/** RTK Query omits an undefined parameter, but sends null as "null". */
function removeNullFromParameters(operation) {
  for (const { schema } of operation.parameters ?? []) {
    schema.anyOf &&= schema.anyOf.filter(option => option.type !== 'null');
  }
}

function getPrimaryTag(operation) {
  if (!operation.tags?.length) {
    throw new Error(`Operation ${operation.operationId} has no tag.`);
  }
  return operation.tags[0];
}

function convertToCamelCase(tag) {
  return tag.replace(/[-_ ](\w)/g, (_, letter) => letter.toUpperCase());
}

const document = JSON.parse(fs.readFileSync(SCHEMA_PATH, 'utf8'));
const operations = Object.values(document.paths).flatMap(Object.values);
operations.forEach(wrapBodySchema);
operations.forEach(removeNullFromParameters);

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'openapi-'));
const schemaFile = path.join(temporaryDirectory, 'openapi.json');
fs.writeFileSync(schemaFile, JSON.stringify(document));

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const tag of new Set(operations.map(getPrimaryTag))) {
  const exportName = `${convertToCamelCase(tag)}Api`;
  await generateEndpoints({
    schemaFile,
    apiFile: './src/api/baseApi.ts',
    apiImport: 'baseApi',
    exportName,
    outputFile: path.join(OUTPUT_DIRECTORY, `${exportName}.ts`),
    prettierConfigFile: '.prettierrc.js',
    filterEndpoints: (_, { operation }) => getPrimaryTag(operation) === tag,
    encodePathParams: true,
    hooks: { queries: false, lazyQueries: false, mutations: true },
    tag: true,
    useUnknown: true,
  });
}

fs.rmSync(temporaryDirectory, { recursive: true });
