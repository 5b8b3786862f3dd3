import type { Schema } from '@/utils/api/types';

export type RollReport = Schema<'EmergencyRollReport'>;
export type RollGroup = Schema<'RollGroup'>;
export type RollChild = RollGroup['children'][number];
export type RollStaffMember = RollGroup['staff'][number];

/** The unsaved ticks of one roll. Times are epoch milliseconds on the server's clock. */
export interface RollCall {
  centreId: string;
  startedAt: number;
  updatedAt: number;
  /** The children and staff who were on site at `updatedAt`. */
  personIds: string[];
  accountedIds: string[];
  addedNames: string[];
}
