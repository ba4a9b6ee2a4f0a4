// What a browser must be asked for, a phone's app already has: the store updates it, its storage
// lasts, and it has no tab to close.

export function watchForUpdate() {}

export function askToKeepStorage() {}

export function warnBeforeClosing() {}
