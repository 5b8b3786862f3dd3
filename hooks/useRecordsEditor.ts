import { useCallback, useState } from 'react';

import { applyChanges } from '@/utils/actions/recordGroups';
import { getRecordValue } from '@/utils/actions/recordValues';
import { isFinalStatus } from '@/utils/actions/status';
import type { RecordGroup, RecordItem, Room } from '@/utils/actions/types';

import type { ActionController } from './useActionController';
import { useMemberships } from './useMemberships';

export interface EditorTarget {
  groups: RecordGroup[];
  /** Opens with "Someone else" chosen, so that the field for the collector's name is shown. */
  asksForCollectorName?: boolean;
}

export interface RecordsEditor {
  timezone: string;
  rooms: readonly Room[];
  /** True once the card is done, cancelled or expired. */
  isFinal: boolean;
  /** True while the card is saving, and once it is final. */
  isLocked: boolean;
  isItemSelected: (item: RecordItem) => boolean;
  setItemSelected: (itemId: string, isSelected: boolean) => void;
  updateItems: (changedItems: RecordItem[]) => void;
  /** Applies a ValueOption to `group`, or opens the editor when the value has to be typed. */
  chooseOption: (group: RecordGroup, optionValue: string) => void;
  /** What the editor sheet shows; null while it is closed. */
  target: EditorTarget | null;
  openEditor: (groups: RecordGroup[]) => void;
  closeEditor: () => void;
}

const NO_ROOMS: readonly Room[] = [];

/** The ticks and edits of a records card. Ticks stay on the device until an update or a Confirm. */
export function useRecordsEditor(
  controller: ActionController,
  items: readonly RecordItem[],
): RecordsEditor {
  const { action, status, isBusy, updateAction } = controller;
  const membership = useMemberships().find(({ centre }) => centre.id === action.centre.id);
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const [target, setTarget] = useState<EditorTarget | null>(null);
  const rooms = membership?.rooms ?? NO_ROOMS;
  const isFinal = isFinalStatus(status);

  const setItemSelected = useCallback((itemId: string, isSelected: boolean) => {
    setSelectionById((selection) => ({ ...selection, [itemId]: isSelected }));
  }, []);

  function isItemSelected(item: RecordItem) {
    return isFinal ? item.isSelected : (selectionById[item.id] ?? item.isSelected);
  }

  function updateItems(changedItems: RecordItem[]) {
    // An update replaces every item, so a second one in flight would undo the first.
    if (isBusy) return;

    const inputs = items.map((item) => ({
      id: item.id,
      arguments: (changedItems.find(({ id }) => id === item.id) ?? item).arguments,
      isSelected: isItemSelected(item),
      isWholeRoom: item.isWholeRoom,
      // Includes the candidates that the server suggested, so that a wrong choice can be changed.
      candidateIds: item.candidates.map(({ id }) => id),
    }));
    void updateAction({ kind: 'records', items: inputs }, () => setTarget(null));
  }

  function chooseOption(group: RecordGroup, optionValue: string) {
    const option = getRecordValue(group[0], rooms)?.options.find(
      ({ value }) => value === optionValue,
    );
    const isSignOut = group[0].arguments.tool === 'sign_out_child';
    if (option?.changes) updateItems(applyChanges(group, option.changes));
    else setTarget({ groups: [group], asksForCollectorName: isSignOut });
  }

  return {
    timezone: action.centre.timezone,
    rooms,
    isFinal,
    isLocked: isFinal || status === 'saving',
    isItemSelected,
    setItemSelected,
    updateItems,
    chooseOption,
    target,
    openEditor: (groups) => setTarget({ groups }),
    closeEditor: () => setTarget(null),
  };
}
