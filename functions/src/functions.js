// The functions that need nothing handed in by an entry point.
export { readEntitlement } from './entitlements.js';
