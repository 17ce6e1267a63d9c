export const keepError = (entry: string) => console.warn(entry)

// The browser's console shows these by itself.
export function logUncaughtErrors() {}
