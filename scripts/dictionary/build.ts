import { writeFileSync } from 'node:fs'

import { buildAsset } from './asset'
import { readEntries } from './entries'
import { readSources } from './sources'

const entries = readEntries('dictionary/entries')
const asset = buildAsset(entries, readSources())
writeFileSync('assets/dictionary.json', `${JSON.stringify(asset)}\n`)
console.log(`assets/dictionary.json: ${entries.length} entries`)
