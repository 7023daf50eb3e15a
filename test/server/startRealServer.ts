import { type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { getDevelopmentEnvironment } from '@/dev/server/developmentSettings';
import { startMailCatcher } from '@/dev/server/mailCatcher';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@/dev/server/postgres';
import { SERVER_DIRECTORY } from '@/dev/server/serverDirectory';

interface RealServerOptions {
  corsOrigins?: readonly string[];
  /** Adds to or overrides the server's environment variables. */
  environment?: Record<string, string>;
}

export interface RealServer {
  url: string;
  databaseUrl: string;
  /** Returns the latest code sent to `email`. It has arrived once `POST /auth/code` responds. */
  getSignInCode: (email: string) => string;
  /** Stops the server and deletes its database and report files. */
  stop: () => Promise<void>;
}

/**
 * Starts the Rust server on a free loopback port, with its own database and mail catcher.
 * Builds it first, unless NAPLING_SERVER_BINARY is the path of a binary to use instead.
 */
export async function startRealServer(options: RealServerOptions = {}): Promise<RealServer> {
  const binaryPath = process.env.NAPLING_SERVER_BINARY || (await buildBinary());
  const databaseName = `napling_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseName);
  const reportDirectory = await mkdtemp(path.join(tmpdir(), 'napling-reports-'));
  const codesByEmail = new Map<string, string>();
  const mailCatcher = await startMailCatcher((email, code) => codesByEmail.set(email, code));
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;

  const serverProcess = spawn(binaryPath, {
    env: {
      ...process.env,
      ...getDevelopmentEnvironment(),
      BIND_ADDRESS: address,
      // Every test user signs in from 127.0.0.1.
      CODE_REQUESTS_PER_IP_PER_HOUR: '10000',
      CORS_ORIGINS: options.corsOrigins?.join(',') ?? '',
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      REPORT_DIRECTORY: reportDirectory,
      RUST_LOG: 'info',
      SMTP_URL: mailCatcher.url,
      ...options.environment,
    },
  });
  const processClosed = new Promise((resolve) => serverProcess.once('close', resolve));

  function getSignInCode(email: string): string {
    const code = codesByEmail.get(email.trim().toLowerCase());
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  async function stop(): Promise<void> {
    // A graceful shutdown would wait for the clients' keep-alive connections.
    serverProcess.kill('SIGKILL');
    await processClosed;
    await Promise.all([
      mailCatcher.stop(),
      dropDatabase(databaseName),
      rm(reportDirectory, { recursive: true, force: true }),
    ]);
  }

  try {
    await waitUntilListening(serverProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, getSignInCode, stop };
}

/** Builds through `cargo test`, whose dependency features, and so whose cache, `npm test` uses. */
async function buildBinary(): Promise<string> {
  await promisify(execFile)('cargo', ['test', '--locked', '--quiet', '--no-run'], {
    cwd: SERVER_DIRECTORY,
  });
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  return path.resolve(SERVER_DIRECTORY, targetDirectory, 'debug/napling-server');
}

/** The port is chosen in advance, because PUBLIC_URL must contain it. */
async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function waitUntilListening(serverProcess: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    serverProcess.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
    serverProcess.once('error', reject);
    serverProcess.once('close', () => reject(new Error(`napling-server exited: ${errorOutput}`)));
    // Keeps reading after the start, so that the server never blocks on a full pipe.
    createInterface(serverProcess.stdout).on('line', (line) => {
      if (line.includes('"message":"listening"')) resolve();
    });
  });
}
