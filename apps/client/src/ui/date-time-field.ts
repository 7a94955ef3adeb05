// Subpath imports do not resolve platform suffixes, so each pair is re-exported by a relative path.
export { DateTimeField } from './date-time/field';
