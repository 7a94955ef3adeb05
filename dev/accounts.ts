export const DEVELOPMENT_DOMAIN = 'atrium.test';

export const DEVELOPMENT_ADMINISTRATOR = { name: 'Administrator', email: `admin@${DEVELOPMENT_DOMAIN}` };

export const DEVELOPMENT_COLLEAGUES = [
  { name: 'Maya Okafor', email: `maya@${DEVELOPMENT_DOMAIN}`, phoneExtension: '201' },
  { name: 'Jonas Lind', email: `jonas@${DEVELOPMENT_DOMAIN}`, phoneExtension: '202' },
];
