import { readFileSync, writeFileSync } from 'node:fs'

import { FITTED_CUES, WRITTEN_CUES } from '@/scripts/cues/cue-file'
import { readExpressions } from '@/scripts/expressions/entries'

import { buildAsset } from './asset'
import { readEntries } from './entries'
import { readSources } from './sources'

try {
  const entries = readEntries('dictionary/entries')
  const expressions = readExpressions('dictionary/expressions')
  const cues = [WRITTEN_CUES, FITTED_CUES]
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n')
  const asset = buildAsset({ entries, expressions, cues }, readSources())
  writeFileSync('assets/dictionary.json', `${JSON.stringify(asset)}\n`)
  console.log(
    `assets/dictionary.json: ${entries.length} entries, ${expressions.length} expressions`,
  )
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
