import type { Room } from '@/utils/actions/types';
import type { Centre, Schema } from '@/utils/api/types';

export type RoomStatusReport = Schema<'RoomStatusReport'>;
export type RoomStatus = Schema<'RoomStatus'>;
export type ChildStatusReport = Schema<'ChildStatusReport'>;
export type ChildStatus = Schema<'ChildStatus'>;
export type HealthAlert = Schema<'HealthAlertSummary'>;
export type Presence = ChildStatus['presence'];
export type CareTask = Schema<'DueTask'>['task'];

export type ChildTool = Schema<'AttendanceArguments'>['tool'] | Schema<'CareArguments'>['tool'];

export interface CentreRoom {
  centre: Centre;
  room: Room;
}
