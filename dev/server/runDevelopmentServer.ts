// `npm run dev:server`: runs the sync server with a development database and a mail catcher.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  getDevelopmentApiUrl,
  getDevelopmentDatabaseName,
  getDevelopmentEnvironment,
} from '@/dev/server/developmentSettings';
import { startMailCatcher } from '@/dev/server/mailCatcher';
import { createDatabaseIfMissing, getDatabaseUrl } from '@/dev/server/postgres';
import { SERVER_DIRECTORY } from '@/dev/server/serverDirectory';

async function prepareDatabase(): Promise<string> {
  try {
    const databaseName = getDevelopmentDatabaseName();
    await createDatabaseIfMissing(databaseName);
    return getDatabaseUrl(databaseName);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${String(error)}). Start it, or set DATABASE_URL, for example:\n` +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/napling_development',
    );
  }
}

/** Resolves to the server's exit code, which is null if a signal ended it. */
async function runServer(environment: Record<string, string>): Promise<number | null> {
  const cargo = spawn('cargo', ['run', '--locked', '--quiet'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => cargo.kill(signal));
  }
  await once(cargo, 'exit').catch((error: Error) => {
    throw new Error(`Cannot run cargo (${error.message}). Install Rust from https://rustup.rs.`);
  });
  return cargo.exitCode;
}

async function main(): Promise<void> {
  const databaseUrl = await prepareDatabase();
  const mailCatcher = await startMailCatcher((email, code) => {
    console.log(`Sign-in code for ${email}: ${code}`);
  });
  console.log(
    `Compiling the sync server, which will listen on ${getDevelopmentApiUrl()}. ` +
      'The first build takes a few minutes; the app works without sync until then.',
  );
  try {
    const exitCode = await runServer({
      ...getDevelopmentEnvironment(),
      DATABASE_URL: databaseUrl,
      // A log line for each request would bury the sign-in codes.
      RUST_LOG: process.env.RUST_LOG ?? 'warn,napling_server::application=info',
      SMTP_URL: mailCatcher.url,
    });
    process.exitCode = exitCode ?? 0;
  } finally {
    await mailCatcher.stop();
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\nThe sync server is not running. The app works without it.`);
  process.exitCode = 1;
});
