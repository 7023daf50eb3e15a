import concurrently from 'concurrently';

import { getDevelopmentApiUrl } from './server/developmentSettings';

const env = { EXPO_PUBLIC_API_URL: getDevelopmentApiUrl() };

// Ctrl+C reaches only Metro, whose clean exit stops the others. A failure stops nothing, so the app
// still runs when the server cannot start.
const { result } = concurrently(
  [
    // `raw` gives Metro the terminal, for its QR code and keyboard commands.
    { name: 'phone', command: 'npm run -s dev:phone', env, raw: true },
    { name: 'preview', command: 'npm run -s dev:preview', env, prefixColor: 'magenta' },
    { name: 'server', command: 'npm run -s dev:server', prefixColor: 'yellow' },
  ],
  { killOthersOn: 'success', successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
