import type { Line } from '@/services/formats/pdf/lines'

/** The body text's type size, distance between baselines and full line width. */
export type Typography = { size: number; leading: number; width: number }

const SAMPLE_PAGES = 60
const USUAL_LEADING = 1.2
const SMALL_TYPE = 0.9

export const isSmallType = ({ size }: Line, body: Typography) =>
  size < body.size * SMALL_TYPE

function commonest(weighted: [value: number, weight: number][]) {
  const weights = new Map<number, number>()
  let best: number | undefined
  for (const [exact, weight] of weighted) {
    const value = Math.round(exact * 2) / 2
    const total = (weights.get(value) ?? 0) + weight
    weights.set(value, total)
    if (best === undefined || total > (weights.get(best) ?? 0)) best = value
  }
  return best
}

export const commonestSize = (lines: Line[]) =>
  commonest(lines.map(({ size, text }) => [size, text.length])) ?? 0

export function measureTypography(pages: Line[][]): Typography {
  const stride = Math.ceil(pages.length / SAMPLE_PAGES)
  const lines = pages.filter((_, i) => i % stride === 0).flat()
  const size = commonestSize(lines)
  // A line that starts in lower case follows its neighbour inside a paragraph.
  const leading = commonest(
    lines.flatMap((line, i) => {
      const drop = i > 0 ? lines[i - 1].y - line.y : 0
      return drop > 0 && drop < size * 3
        ? [[drop, /^[a-z]/.test(line.text) ? 10 : 1]]
        : []
    }),
  )
  const widths = lines
    .map(({ left, right }) => right - left)
    .sort((a, b) => b - a)
  return {
    size,
    leading: leading ?? size * USUAL_LEADING,
    width: widths[widths.length >> 3] ?? 0,
  }
}
