import { banksia } from '@/__tests__/support';
import type { BalanceReport, ChildProfile, Contact, ContactsReport } from '@/utils/families/types';

export const noah: ChildProfile = {
  id: 'noah',
  name: 'Noah Williams',
  firstName: 'Noah',
  roomName: 'Possums',
  ageMonths: 11,
};

export const zoe: ChildProfile = { ...noah, id: 'zoe', name: "Zoë O'Brien", firstName: 'Zoë' };

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'emma',
    name: 'Emma Williams',
    relation: 'Mother',
    phone: '0491 570 156',
    isParent: true,
    isEmergency: false,
    canCollect: true,
    collectionRestriction: '',
    isRequested: false,
    ...overrides,
  };
}

export const contactsReport: ContactsReport = {
  centre: banksia,
  hasHealthData: true,
  sheets: [
    {
      child: noah,
      healthAlerts: [{ kind: 'allergy', title: 'Milk allergy', instructions: 'Own formula only.' }],
      contacts: [buildContact()],
    },
    { child: zoe, healthAlerts: [], contacts: [] },
  ],
};

export function buildBalanceReport(balanceCents = 18450): BalanceReport {
  return {
    centre: banksia,
    totalOwingCents: Math.max(balanceCents, 0),
    accounts: [
      {
        id: 'williams',
        name: 'Williams family',
        childNames: ['Noah'],
        balanceCents,
        updatedAt: '2027-02-09T06:00:00+11:00',
      },
    ],
  };
}
