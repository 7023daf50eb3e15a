import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

// Screens show a failure at once and offer the retry. Nothing is cached after a screen closes, so
// one account's data never shows under another.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
