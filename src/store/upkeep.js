export function startUpkeep() {}
