// Writes the OpenAPI file from the server's handlers, and the app's API types from that file.
// With `--check`, writes nothing and fails if either file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { SERVER_DIRECTORY } from '@/dev/server/serverDirectory';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.resolve(__dirname, '../../app/api/schema.generated.ts');

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const openApi = execFileSync(
    'cargo',
    ['run', '--locked', '--quiet', '--example', 'print_openapi'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  const outputs = [
    { filePath: OPENAPI_PATH, content: openApi },
    { filePath: TYPES_PATH, content: COMMENT_HEADER + astToString(await generateTypes(openApi)) },
  ];

  for (const { filePath, content } of outputs) {
    if (!options.check) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
