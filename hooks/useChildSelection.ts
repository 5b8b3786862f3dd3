import { useCallback, useState } from 'react';

import { listChildren } from '@/utils/room/rooms';
import type { ChildStatus, Presence, RoomStatus } from '@/utils/room/types';
import { toggleIds } from '@/utils/toggleIds';

export interface ChildSelection {
  presence: Presence;
  children: ChildStatus[];
  toggleChild: (child: ChildStatus) => void;
  selectAll: (presence: Presence) => void;
  clearSelection: () => void;
}

interface SelectionState {
  presence: Presence;
  childIds: string[];
}

const EMPTY_SELECTION: SelectionState = { presence: 'here', childIds: [] };

/** A selection holds children of one presence, because no record applies to two. */
export function useChildSelection(status?: RoomStatus): ChildSelection {
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const listCandidates = (presence: Presence) => (status ? listChildren(status, presence) : []);

  const toggleChild = useCallback(({ id, presence }: ChildStatus) => {
    setSelection((current) => {
      const childIds = current.presence === presence ? current.childIds : [];
      return { presence, childIds: toggleIds(childIds, [id]) };
    });
  }, []);

  return {
    presence: selection.presence,
    children: listCandidates(selection.presence).filter(({ id }) =>
      selection.childIds.includes(id),
    ),
    toggleChild,
    selectAll: (presence) =>
      setSelection({ presence, childIds: listCandidates(presence).map(({ id }) => id) }),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
