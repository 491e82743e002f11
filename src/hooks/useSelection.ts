import { useCallback, useState } from 'react';

export interface Selection {
  /** Null while the list is not selecting. */
  ids: ReadonlySet<string> | null;
  set: (ids: Iterable<string> | null) => void;
  toggle: (id: string) => void;
}

export function useSelection(initial: Selection['ids'] = null): Selection {
  const [ids, setIds] = useState(initial);
  const toggle = useCallback(
    (id: string) =>
      setIds((last) => {
        const next = new Set(last);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  return { ids, set: (next) => setIds(next && new Set(next)), toggle };
}
