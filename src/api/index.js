// Everything that needs Firebase, as one lazy chunk. Reach it through `plusApi()`: a second
// import() that shared Firebase with this one would move it into the first load.
export * from './account';
export * from './ladder';
export * from './live';
export * from './snapshots';
export { call, connect } from './firebase';
