import { useNavigation, useRoute } from '@react-navigation/native';
import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { ListParams } from '../types/navigation';

type Lists = Record<string, ListParams>;

export interface OpenRecord {
  id: string | undefined;
  show: (id: string) => void;
  close: () => void;
}

/**
 * The record that is open beside a list. It is kept in the address, so reloads, links and Forward
 * bring it back. Given the `listed` records, it closes when it is no longer among them.
 */
export function useOpenRecord(listed?: readonly { id: string }[]): OpenRecord {
  const navigation = useNavigation<NavigationProp<Lists>>();
  const id = useRoute<RouteProp<Lists>>().params?.openId;
  const actions = useMemo(
    () => ({
      show: (openId: string) => navigation.setParams({ openId }),
      close: () => navigation.setParams({ openId: undefined }),
    }),
    [navigation],
  );
  const gone =
    id !== undefined && listed?.some(each => each.id === id) === false;
  useEffect(() => {
    if (gone) actions.close();
  }, [gone, actions]);
  return { id, ...actions };
}
