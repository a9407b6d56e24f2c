import { useState } from 'react';
import type { PermissionFilter } from '../../../../domain/permission';

export interface Selection {
  /** Every permission that matches the filter, also those that are not loaded. */
  all: boolean;
  ids: string[];
  toggle: (id: string) => void;
  chooseAll: () => void;
  clear: () => void;
}

const NONE = { all: false, ids: [] };

/** The rows chosen for a bulk edit. Another filter starts afresh, so that no row out of sight is changed. */
export function useSelection(
  filter: PermissionFilter,
  listed: readonly { id: string }[],
): Selection {
  const key = JSON.stringify(filter);
  const [chosen, setChosen] = useState<{
    key: string;
    all: boolean;
    ids: string[];
  }>({ key, ...NONE });
  if (chosen.key !== key) setChosen({ key, ...NONE });

  const ids = listed
    .map(({ id }) => id)
    .filter(id => chosen.all || chosen.ids.includes(id));
  return {
    all: chosen.all,
    ids,
    toggle: id =>
      setChosen({
        key,
        all: false,
        ids: ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id],
      }),
    chooseAll: () => setChosen({ key, all: true, ids: [] }),
    clear: () => setChosen({ key, ...NONE }),
  };
}
