import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

// Screens show a failure at once and offer the retry.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false } as const;

/** Nothing is cached after a screen closes, so one account's data never shows under another. */
function createQueryClient(): QueryClient {
  // With a `gcTime` of 0, a pending mutation whose screen has closed would poll without a pause.
  const mutationCache: MutationCache = new MutationCache({
    onSettled: (_data, _error, _variables, _context, mutation) => mutationCache.remove(mutation),
  });
  return new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: { ...REQUEST_OPTIONS, gcTime: 0 },
      mutations: { ...REQUEST_OPTIONS, gcTime: Infinity },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
