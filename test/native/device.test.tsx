import { defineSuites } from './support/suites.ts';

defineSuites('device');
