/** Without Intl, whose first use is slow on Android. */
export const formatCount = (count: number) =>
  `${count}`.replace(/\B(?=(\d{3})+$)/g, ',')

export const formatPercent = (percent: number) => `${percent.toFixed(1)}%`
