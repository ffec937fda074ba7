import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from 'es-toolkit/math';
import * as v from 'valibot';

// Checks the output of `npm run build:native`, and prints its size.

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\//;

const metadataSchema = v.object({
  fileMetadata: v.record(
    v.string(),
    v.object({ bundle: v.string(), assets: v.array(v.object({ path: v.string() })) }),
  ),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readOutputJson<Value>(
  relativePath: string,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  return v.parse(
    schema,
    JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')),
  );
}

const { fileMetadata } = readOutputJson('metadata.json', metadataSchema);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readOutputJson(`${bundle}.map`, sourceMapSchema);
  if (!sources.includes('/src/app-root.tsx')) {
    throw new Error(`The source map of platform=${platform} does not list /src/app-root.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${developmentSources.join(', ')}`);
  }

  const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const byteCount = sumBy(
    filePaths,
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, no development code`,
  );
}
