import { hashKey, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { type Dispatch, useEffect, useState } from 'react';
import { useLiveMessage } from '../../../shared/hooks';

/** Whether a list that the live link keeps up may have missed something: the link has just come up, or an edit said so. */
export function useOutdated(queryKey: QueryKey): [boolean, Dispatch<boolean>] {
  const cache = useQueryClient().getQueryCache();
  const hash = hashKey(queryKey);
  const [outdated, setOutdated] = useState(false);
  useLiveMessage('snapshot', () => setOutdated(true));
  useEffect(
    () =>
      cache.subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'invalidate' &&
          event.query.queryHash === hash
        )
          setOutdated(true);
      }),
    [cache, hash],
  );
  return [outdated, setOutdated];
}
