import type { RecordInput, Room } from '@/utils/actions/types';

import type { CareTask, ChildStatus, ChildTool, Presence } from './types';

export type SelectionTool = Exclude<ChildTool, 'record_headcount'>;

interface SelectionTools {
  primaryTools: SelectionTool[];
  /** Offered under More. */
  otherTools: SelectionTool[];
}

export const toolsByCareTask: Record<CareTask, ChildTool> = {
  sleepCheck: 'record_sleep_check',
  nappy: 'record_nappy',
  sunscreen: 'record_sunscreen',
};

const SLEEPER_TOOLS: SelectionTool[] = ['end_sleep', 'record_sleep_check'];

const toolsByPresence: Record<Presence, SelectionTool[]> = {
  here: [
    'record_nappy',
    'record_toilet',
    'record_meal',
    'record_bottle',
    'record_rest',
    'record_sunscreen',
    'move_child',
  ],
  expected: ['sign_in_child', 'mark_child_absent'],
  gone: ['record_child_return'],
  absent: ['sign_in_child'],
  notBooked: ['sign_in_child'],
};

const primaryToolsByAgeBand: Record<Room['ageBand'], SelectionTool[]> = {
  under2: ['record_nappy', 'start_sleep', 'record_meal', 'record_bottle', 'sign_out_child'],
  '2to3': ['record_nappy', 'start_sleep', 'record_meal', 'record_toilet', 'sign_out_child'],
  over3preschool: ['record_toilet', 'start_sleep', 'record_meal', 'record_rest', 'sign_out_child'],
  schoolAge: ['record_toilet', 'start_sleep', 'record_meal', 'record_rest', 'sign_out_child'],
};

/** Chooses the buttons for `children`, who all have the same presence. */
export function getSelectionTools(
  children: readonly ChildStatus[],
  presence: Presence,
  room: Room,
): SelectionTools {
  if (presence !== 'here') return { primaryTools: toolsByPresence[presence], otherTools: [] };

  const asleepCount = children.filter((child) => child.asleepSince !== null).length;
  const primaryTools: SelectionTool[] =
    asleepCount === children.length
      ? [...SLEEPER_TOOLS, 'sign_out_child']
      : primaryToolsByAgeBand[room.ageBand];
  const availableTools = [...(asleepCount > 0 ? SLEEPER_TOOLS : []), ...toolsByPresence.here];
  return {
    primaryTools,
    otherTools: availableTools.filter((tool) => !primaryTools.includes(tool)),
  };
}

export function buildChildRecords(
  tool: ChildTool,
  children: readonly ChildStatus[],
): RecordInput[] {
  return children.map((child) => ({
    arguments: { tool, childId: child.id },
    // Lets the server untick a child for whom the record cannot be right.
    isWholeRoom: children.length > 1,
  }));
}
