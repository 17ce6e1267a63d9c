import { readFileSync, writeFileSync } from 'node:fs'

import { FITTED_CUES, WRITTEN_CUES } from '@/scripts/cues/cue-file'

import { buildAsset } from './asset'
import { readEntries } from './entries'
import { readSources } from './sources'

const entries = readEntries('dictionary/entries')
const cues = [WRITTEN_CUES, FITTED_CUES]
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n')
const asset = buildAsset(entries, readSources(), cues)
writeFileSync('assets/dictionary.json', `${JSON.stringify(asset)}\n`)
console.log(`assets/dictionary.json: ${entries.length} entries`)
