import { readFileSync, writeFileSync } from 'node:fs'

import { CUE_FILE } from '@/scripts/cues/cue-file'

import { buildAsset } from './asset'
import { readEntries } from './entries'
import { readSources } from './sources'

const entries = readEntries('dictionary/entries')
const asset = buildAsset(entries, readSources(), readFileSync(CUE_FILE, 'utf8'))
writeFileSync('assets/dictionary.json', `${JSON.stringify(asset)}\n`)
console.log(`assets/dictionary.json: ${entries.length} entries`)
