import { expect, test } from 'vitest';

import { parseWorkspaceAddress } from './workspace-address.ts';

const PHONE = { canChooseServer: true, defaultServerUrl: undefined };
const BRANDED_PHONE = { canChooseServer: true, defaultServerUrl: 'https://built.example' };
const BROWSER = { canChooseServer: false, defaultServerUrl: 'https://page.example' };

test.each([
  [' Larkspur.Example ', PHONE, 'https://larkspur.example'],
  ['larkspur.example', BRANDED_PHONE, 'https://built.example'],
  ['https://larkspur.example:8443/', BRANDED_PHONE, 'https://larkspur.example:8443'],
  ['https://larkspur.example/chat', PHONE, 'https://larkspur.example'],
  ['http://192.0.2.7:3000/larkspur.example', PHONE, 'http://192.0.2.7:3000'],
  ['https://larkspur.example', BROWSER, 'https://page.example'],
])('reads %s', (text, ports, serverUrl) => {
  expect(parseWorkspaceAddress(text, ports)).toEqual({ domain: 'larkspur.example', serverUrl });
});
