import { readdirSync } from 'node:fs';

// Here its hooks apply to every suite.
import './support/app.tsx';
import { listUntestedRoutes } from './support/routes.ts';

// Jest loads the app again for each test file, which takes longer than a suite's tests. So all suites share this one.
describe.each(readdirSync('test/native/suites'))('%s', (fileName) => {
  jest.requireActual(`./suites/${fileName}`);
});

test('every route file has a test', () => {
  expect(listUntestedRoutes()).toEqual([]);
});
