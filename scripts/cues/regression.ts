import { ROLES } from '@/services/dictionary/entry'
import { CUE_SLOTS, NEAR_CUES } from '@/services/grammar/cues'

import type { Example } from './examples'

const PASSES = 4
const STEP = 0.25
/** Pulls each weight to zero until the examples' sum of evidence passes this. */
const LEAST_EVIDENCE = 20
const LEAST_WEIGHT = 0.15
/** The near cues are also fitted alone, since they often decide alone. */
const STAGES = [
  { cues: NEAR_CUES, importance: 0.3 },
  { cues: CUE_SLOTS.length, importance: 1 },
]

/** By role, the sums that follow-the-regularised-leader (McMahan 2013) keeps. */
type Row = { evidence: Float32Array; squares: Float32Array }

function weightOf({ evidence, squares }: Row, role: number) {
  const beyond = Math.abs(evidence[role]) - LEAST_EVIDENCE
  if (beyond <= 0) return 0
  const rate = (STEP * 2) / (1 + Math.sqrt(squares[role]))
  return -Math.sign(evidence[role]) * beyond * rate
}

function learn({ readings, role }: Example, rows: Row[], importance: number) {
  const odds = readings.map(({ weight, roleIndex }) =>
    Math.exp(rows.reduce((sum, row) => sum + weightOf(row, roleIndex), weight)),
  )
  const sumFor = (own?: string) =>
    odds.reduce(
      (sum, one, i) => (!own || readings[i].role === own ? sum + one : sum),
      0,
    )
  for (const own of new Set(readings.map((reading) => reading.role))) {
    const index = ROLES.indexOf(own)
    const error = (sumFor(own) / sumFor() - Number(own === role)) * importance
    for (const row of rows) {
      const before = row.squares[index]
      const after = before + error * error
      const growth = (Math.sqrt(after) - Math.sqrt(before)) / (STEP * 2)
      row.evidence[index] += error - growth * weightOf(row, index)
      row.squares[index] = after
    }
  }
}

/** A sparse logistic regression: each cue's weights by role, if it has any. */
export function fitWeights(examples: Example[]) {
  const table = new Map<number, Row>()
  const rowOf = (key: number) => {
    const row = table.get(key) ?? {
      evidence: new Float32Array(ROLES.length),
      squares: new Float32Array(ROLES.length),
    }
    table.set(key, row)
    return row
  }
  const rowsByExample = examples.map(({ keys }) => keys.map(rowOf))
  for (let pass = 0; pass < PASSES; pass++)
    examples.forEach((example, index) => {
      for (const { cues, importance } of STAGES)
        learn(example, rowsByExample[index].slice(0, cues), importance)
    })

  const weightsOf = (row: Row) =>
    ROLES.map((_, role) => weightOf(row, role)).map((weight) =>
      Math.abs(weight) < LEAST_WEIGHT ? 0 : weight,
    )
  return [...table]
    .map(([key, row]) => ({ key, weights: weightsOf(row) }))
    .filter(({ weights }) => weights.some(Boolean))
}
