import type { Schema } from '@/utils/api/types';

export type Ratio = Schema<'Ratio'>;
export type RoomRatio = Schema<'RoomRatio'>;
export type RatioReport = Schema<'RatioReport'>;
export type BreakCoverageReport = Schema<'BreakCoverageReport'>;

export type RosterShift = Schema<'RosterShift'>;
export type RosterDay = Schema<'RosterDay'>;
export type RosterWeek = Schema<'RosterWeek'>;
export type RosterReport = Schema<'RosterReport'>;
export type StaffArguments = Schema<'StaffArguments'>;
export type StaffLeave = Schema<'StaffLeave'>;
export type StaffPresence = Schema<'StaffPresence'>;
export type TeamReport = Schema<'TeamReport'>;

export type BriefingFlag = Schema<'BriefingFlag'>;
export type BriefingReport = Schema<'BriefingReport'>;
export type ForecastHour = Schema<'ForecastHour'>;

export type CareTotals = Schema<'CareTotals'>;
export type ChildDaySummary = Schema<'ChildDaySummary'>;
export type RoomSummary = Schema<'RoomSummary'>;
export type SummaryReport = Schema<'SummaryReport'>;
