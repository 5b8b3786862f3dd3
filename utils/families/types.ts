import type { Schema } from '@/utils/api/types';

export type BalanceReport = Schema<'BalanceReport'>;
export type ChildProfile = Schema<'ChildProfile'>;
export type Contact = Schema<'ContactSummary'>;
export type ContactSheet = Schema<'ContactSheet'>;
export type ContactsReport = Schema<'ContactsReport'>;
export type FamilyBalance = Schema<'FamilyBalance'>;

export interface ChildContactsReport extends Pick<ContactsReport, 'centre' | 'hasHealthData'> {
  sheet: ContactSheet;
}
