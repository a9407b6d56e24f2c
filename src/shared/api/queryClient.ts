import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An on-premises site answers without internet, whatever the device believes.
        networkMode: 'always',
        // Personal data stays only while a screen shows it.
        gcTime: 0,
        refetchOnWindowFocus: false,
        retry: (failures, error) =>
          failures < 1 && error instanceof ApiError && error.status === 0,
      },
      // A write that waited or was repeated would be a queued command.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
