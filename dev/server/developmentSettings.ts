import path from 'node:path';

const API_PORT = 8080;
const PREVIEW_ORIGINS = ['http://localhost:8082', 'http://127.0.0.1:8082'];
const DEFAULT_DATABASE_NAME = 'napling_development';

/** Set NAPLING_DEV_HOST to this computer's LAN address to reach the server from a phone. */
function getBindAddress(): string {
  return `${process.env.NAPLING_DEV_HOST || '127.0.0.1'}:${API_PORT}`;
}

/** Returns the value for the app's EXPO_PUBLIC_API_URL. */
export function getDevelopmentApiUrl(): string {
  return `http://${getBindAddress()}`;
}

/** Returns the database that DATABASE_URL names, or the default. */
export function getDevelopmentDatabaseName(): string {
  const configuredUrl = process.env.DATABASE_URL;
  return (configuredUrl && new URL(configuredUrl).pathname.slice(1)) || DEFAULT_DATABASE_NAME;
}

/** Returns every variable that the server requires, except DATABASE_URL and SMTP_URL. */
export function getDevelopmentEnvironment(): Record<string, string> {
  return {
    BIND_ADDRESS: getBindAddress(),
    CORS_ORIGINS: PREVIEW_ORIGINS.join(','),
    JWT_SECRET: 'public-secret-for-development-and-tests-only',
    MAIL_FROM: 'Napling <sign-in@napling.test>',
    PUBLIC_URL: getDevelopmentApiUrl(),
    REPORT_DIRECTORY: path.resolve(__dirname, '../../.cache/reports'),
  };
}
