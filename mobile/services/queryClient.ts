import { QueryClient } from '@tanstack/react-query';

// A failure shows at once, with a Retry button; nothing pauses offline or retries unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 60_000,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
  },
});
