type Trace = {
  samples: { sf: number }[]
  stackFrames: Record<number, { name: string; parent?: number }>
}

const FUNCTIONS_SHOWN = 25

/** The busiest functions in the Chrome trace that `-sample-profiling` prints. */
export function summariseProfile(printed: string) {
  const { samples, stackFrames }: Trace = JSON.parse(
    /\{"traceEvents".*\}\}\}/.exec(printed)?.[0] ?? '{"samples":[]}',
  )
  const nameOf = (frame = 0) =>
    stackFrames[frame]?.name.replace(/\(.*/, '') || 'anonymous'

  const counts = new Map<string, number>()
  for (const { sf } of samples) {
    const place = `${nameOf(sf)} < ${nameOf(stackFrames[sf].parent)}`
    counts.set(place, (counts.get(place) ?? 0) + 1)
  }
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .slice(0, FUNCTIONS_SHOWN)
    .map(
      ([place, count]) =>
        `${((100 * count) / samples.length).toFixed(1).padStart(6)}%  ${place}`,
    )
    .join('\n')
}
