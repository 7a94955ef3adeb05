import { listUntestedRoutes } from './support/routes.ts';
import { defineSuites } from './support/suites.ts';

defineSuites('screens');

test('every route file has a test', () => {
  expect(listUntestedRoutes()).toEqual([]);
});
