import path from 'node:path';

/** Cargo must run from here, because `--manifest-path` would skip `.cargo/config.toml`. */
export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
