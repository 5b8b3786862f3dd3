import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { Schema } from '@/utils/api/types';

export type Action = Schema<'Action'>;
export type ActionInput = Schema<'ActionProposal'>['content'];
export type ActionStatus = 'proposed' | 'saving' | 'done' | 'failed' | 'cancelled' | 'expired';

export type FieldError = Schema<'FieldError'>;
export type Room = Schema<'RoomReference'>;
export type TimelineEntry = Schema<'TimelineEntry'>;

export type RecordInput = Schema<'RecordInput'>;
export type RecordItem = Schema<'RecordItem'>;
export type RecordArguments = RecordInput['arguments'];
export type RecordTool = RecordArguments['tool'];

/** New values for any of a record's arguments. The server ignores those that its tool lacks. */
export type ArgumentChanges = Omit<Schema<'AttendanceArguments'>, 'tool'> &
  Omit<Schema<'CareArguments'>, 'tool'> &
  Omit<Schema<'StaffArguments'>, 'tool'>;

/** Items that share a tool and are shown under one heading. */
export type RecordGroup = [RecordItem, ...RecordItem[]];

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

/** What a collapsed card shows. */
export interface ActionSummary extends Appearance {
  title: string;
  doneTitle?: string;
  /** Replaces "Saved" and the time of confirmation. */
  doneLabel?: string;
  detail?: string;
}
