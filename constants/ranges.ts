export const TARGET_RANGE = { least: 90, most: 99 }
export const DAILY_LIMIT_RANGE = { least: 5, most: 100 }
