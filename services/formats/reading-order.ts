/** A stable sort, which Hermes's own is not: a group stays before its first chapter. */
export const inReadingOrder = <Entry extends { at: number }>(
  entries: Entry[],
) =>
  entries
    .map((entry, order) => ({ entry, order }))
    .sort((a, b) => a.entry.at - b.entry.at || a.order - b.order)
    .map(({ entry }) => entry)
