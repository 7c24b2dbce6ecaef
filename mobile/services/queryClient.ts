import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@wildfire-map/core/time';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Only a call can tell whether the backend is in reach: it may be on a network with no internet.
      networkMode: 'always',
      gcTime: 5 * MINUTE_MS,
      // Comparing two replies number by number would cost more than drawing the new one.
      structuralSharing: false,
      retry: false,
      refetchOnWindowFocus: false,
    },
  },
});
