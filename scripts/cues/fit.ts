import { readFileSync, writeFileSync } from 'node:fs'

import { dictionary } from '@/services/dictionary/bundled'

import { FITTED_CUES, formatCue } from './cue-file'
import { examplesIn } from './examples'
import { fitWeights } from './regression'

/** Or the commonest words would take all the time and teach nothing new. */
const MOST_EXAMPLES_OF_A_WORD = 1500

const [path] = process.argv.slice(2)
if (!path) {
  console.error('Usage: cues TAGGED.jsonl (see docs/meanings.md)')
  process.exit(2)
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

const lines = fitWeights(examples)
  .map(({ key, weights }) => formatCue(key, weights, spellings))
  .filter((line) => !line.startsWith('word=?'))
writeFileSync(FITTED_CUES, `${lines.sort().join('\n')}\n`)
console.log(
  `${FITTED_CUES}: ${lines.length} cues from ${examples.length} words`,
)
