export const keepError = (entry: string) => console.warn(entry)

export function clearErrors() {}
