import concurrently from 'concurrently';

import { getDevelopmentApiUrl } from './server/developmentSettings';

const env = { EXPO_PUBLIC_API_URL: getDevelopmentApiUrl() };

// No process stops the others: the app still runs when the server cannot start.
const { result } = concurrently([
  // `raw` gives Metro the terminal, for its QR code and keyboard commands.
  { name: 'phone', command: 'npm run -s dev:phone', env, raw: true },
  { name: 'preview', command: 'npm run -s dev:preview', env, prefixColor: 'magenta' },
  { name: 'server', command: 'npm run -s dev:server', prefixColor: 'yellow' },
]);

result.catch(() => {
  process.exitCode = 1;
});
