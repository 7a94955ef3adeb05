import { readdirSync } from 'node:fs';

import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { verifyScreen } from './screen-rules.ts';

export const ROUTES_DIRECTORY = 'apps/client/src/app';

const testedRoutes = new Set();
const visitedRoutes = new Set();

/** Leaves out groups and `index`, as an address does. */
function formatRoute(segments) {
  return `/${segments.filter((segment) => !segment.startsWith('(') && segment !== 'index').join('/')}`;
}

export function RouteRecorder({ children }) {
  const route = formatRoute(useSegments());
  useEffect(() => void visitedRoutes.add(route), [route]);
  return children;
}

/** A test that must visit `route`, such as `/tasks/[taskId]`, and takes its main action. */
export function testRoute(route, title, runTest) {
  testedRoutes.add(route);
  test(`${route} ${title}`, async () => {
    visitedRoutes.clear();
    await runTest();

    expect([...visitedRoutes]).toContain(route);
    verifyScreen();
  });
}

export function listUntestedRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => formatRoute(path.replace('.tsx', '').split('/')))
    .filter((route) => !testedRoutes.has(route));
}
