import { buildContact } from '@/__tests__/families/fixtures';
import { banksia } from '@/__tests__/support';

function buildSheet(id, name, overrides = {}) {
  const child = { id, name, firstName: name.split(' ')[0], roomName: 'Possums', ageMonths: 11 };
  return { child, healthAlerts: [], contacts: [], ...overrides };
}

export function buildRollReport(overrides = {}) {
  const allergy = { kind: 'allergy', title: "Cow's milk allergy", instructions: 'Own formula.' };
  return {
    centre: banksia,
    generatedAt: '2027-02-08T23:00:00Z',
    hasHealthData: true,
    notes: [],
    groups: [
      {
        room: { id: 'possums', name: 'Possums', ageBand: 'under2' },
        children: [
          buildSheet('ava', 'Ava Thompson'),
          buildSheet('noah', 'Noah Williams', {
            healthAlerts: [allergy],
            contacts: [buildContact()],
          }),
        ],
        staff: [{ id: 'rohan', name: 'Rohan Mehta', activity: 'onBreak' }],
      },
    ],
    ...overrides,
  };
}
