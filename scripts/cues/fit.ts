import { readFileSync, writeFileSync } from 'node:fs'

import { dictionary } from '@/services/dictionary/bundled'
import { unpackCues } from '@/services/dictionary/cue-table'

import { FITTED_CUES, formatCue, packCues, WRITTEN_CUES } from './cue-file'
import { type Example, examplesIn } from './examples'
import { fitWeights } from './regression'

/** Or the commonest words would take all the time and teach nothing new. */
const MOST_EXAMPLES_OF_A_WORD = 1500

const [path] = process.argv.slice(2)
if (!path) {
  console.error('Usage: cues TAGGED.jsonl (see docs/meanings.md)')
  process.exit(2)
}

const written = unpackCues(
  packCues(readFileSync(WRITTEN_CUES, 'utf8'), dictionary.placeOf),
)

/** The fitted cues are what must be added to the written ones. */
function withWrittenCues(example: Example): Example {
  const rows = example.keys.flatMap((key) => written.rows.get(key) ?? [])
  const readings = example.readings.map((reading) => ({
    ...reading,
    weight: rows.reduce(
      (sum, row) => sum + written.weights[row + reading.roleIndex],
      reading.weight,
    ),
  }))
  return { ...example, readings }
}

const seen = new Map<string, number>()
const examples = readFileSync(path, 'utf8')
  .split('\n')
  .filter(Boolean)
  .flatMap((line) => examplesIn(JSON.parse(line)))
  .filter(({ spelling }) => {
    seen.set(spelling, (seen.get(spelling) ?? 0) + 1)
    return (seen.get(spelling) ?? 0) <= MOST_EXAMPLES_OF_A_WORD
  })

const spellings: string[] = []
for (const spelling of seen.keys())
  spellings[dictionary.placeOf(spelling)] = spelling
// The unlisted spellings share one place, and so have no cues of their own.
spellings[0] = '?'

const lines = fitWeights(examples.map(withWrittenCues))
  .map(({ key, weights }) => formatCue(key, weights, spellings))
  .filter((line) => !line.startsWith('word=?'))
writeFileSync(FITTED_CUES, `${lines.sort().join('\n')}\n`)
console.log(
  `${FITTED_CUES}: ${lines.length} cues from ${examples.length} words`,
)
