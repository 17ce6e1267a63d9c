export const TARGET_RANGE = { least: 90, most: 99 }
export const DAILY_LIMIT_RANGE = { least: 5, most: 100 }
/** The coverage at which reading without a dictionary is thought to become easy. */
export const EASY_READING_COVERAGE = 98
