import { notifyManager, QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

// By default a button turns busy only after a timer, which the second half of a double click can overtake.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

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
