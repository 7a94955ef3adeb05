/** Larkspur, its people and its customers are fictional. Their domains and numbers are reserved for examples. */
export const DEMO_DOMAIN = 'larkspur.example';

export const PEOPLE = {
  maya: {
    name: 'Maya Okafor',
    title: 'Account Executive',
    phoneExtension: '201',
    businessNumber: '+12025550100',
  },
  priya: {
    name: 'Priya Raman',
    title: 'Head of Sales',
    phoneExtension: '202',
    businessNumber: '+12025550101',
  },
  tomas: { name: 'Tomás Vega', title: 'Account Executive', phoneExtension: '203' },
  jonas: { name: 'Jonas Lind', title: 'Solutions Engineer', phoneExtension: '204' },
  sam: { name: 'Sam Whitlock', title: 'Support Lead', phoneExtension: '211', businessNumber: '+12025550111' },
  yuki: { name: 'Yuki Mori', title: 'Support Agent', phoneExtension: '212' },
  elena: { name: 'Elena Brandt', title: 'Installation Manager', phoneExtension: '221' },
  noor: { name: 'Noor Haddad', title: 'Office Manager', phoneExtension: '231' },
  ravi: { name: 'Ravi Anand', title: 'Auditor', phoneExtension: '232' },
};

export type PersonKey = keyof typeof PEOPLE;

export const PERSON_KEYS = Object.keys(PEOPLE) as PersonKey[];

export function getEmail(person: PersonKey): string {
  return `${person}@${DEMO_DOMAIN}`;
}
