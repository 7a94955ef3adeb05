export const COMPANIES = {
  northwind: { name: 'Northwind', industry: 'Freight' },
  bluefen: { name: 'Bluefen Dairy', industry: 'Food' },
  pinemoor: { name: 'Pinemoor Hotels', industry: 'Hospitality' },
  haldwick: { name: 'Haldwick Tools', industry: 'Manufacturing' },
  tidemere: { name: 'Tidemere Marine', industry: 'Freight' },
  quillby: { name: 'Quillby Print', industry: 'Manufacturing' },
  oakmere: { name: 'Oakmere Clinics', industry: 'Health' },
  marrowfinch: { name: 'Marrow & Finch', industry: 'Retail' },
  fernlow: { name: 'Fernlow Books', industry: 'Retail' },
};

export type CompanyKey = keyof typeof COMPANIES;

type ContactEntry = [name: string, company: CompanyKey, jobTitle: string, phone: string];

export const CONTACTS = {
  dana: ['Dana Reyes', 'northwind', 'Head of Operations', '+12025550142'],
  kofi: ['Kofi Mensah', 'northwind', 'Night Shift Lead', '+12025550143'],
  owen: ['Owen Castell', 'bluefen', 'Cold Store Manager', '+12025550151'],
  lena: ['Lena Fairbrook', 'pinemoor', 'Director of Guest Services', '+12025550156'],
  ines: ['Ines Marlow', 'haldwick', 'Head of Procurement', '+12025550160'],
  bram: ['Bram de Wit', 'haldwick', 'Warehouse Supervisor', '+12025550161'],
  hugo: ['Hugo Sandoval', 'tidemere', 'Harbour Master', '+12025550165'],
  greta: ['Greta Holloway', 'quillby', 'Owner', '+12025550170'],
  felix: ['Felix Arden', 'oakmere', 'Facilities Manager', '+12025550174'],
  amara: ['Amara Diallo', 'marrowfinch', 'Logistics Director', '+12025550178'],
  wei: ['Wei Chen', 'fernlow', 'Store Manager', '+12025550182'],
} satisfies Record<string, ContactEntry>;

export type ContactKey = keyof typeof CONTACTS;

export function isContactKey(key: string): key is ContactKey {
  return key in CONTACTS;
}

export function getContactEmail(contact: ContactKey): string {
  const [, company] = CONTACTS[contact];
  return `${contact}@${company}.example`;
}
