export function startPlus() {}
