import type { Schema } from '@/utils/api/types';

export type RoomStatusReport = Schema<'RoomStatusReport'>;
export type RoomStatus = Schema<'RoomStatus'>;
export type ChildStatusReport = Schema<'ChildStatusReport'>;
export type ChildStatus = Schema<'ChildStatus'>;
export type HealthAlert = Schema<'HealthAlertSummary'>;
export type Presence = ChildStatus['presence'];
export type CareTask = Schema<'DueTask'>['task'];

export type ChildTool = Schema<'AttendanceArguments'>['tool'] | Schema<'CareArguments'>['tool'];

/** A room's status with the report of its centre. */
export interface CentreRoom {
  report: RoomStatusReport;
  status: RoomStatus;
}
