import { onTestFinished } from './app.tsx';

/** The spy is removed after the test, also after a failure. */
export function spyOnFetch() {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  return fetchSpy;
}
