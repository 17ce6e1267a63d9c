import { existsSync } from 'node:fs'

import { readEntries } from './entries'
import { agrees, readEdict, readFreeDict } from './references'

const EDICT = '/usr/share/edict/edict'
const FREEDICT = '/usr/share/dictd/freedict-eng-jpn.dict.dz'

if (!existsSync(EDICT) || !existsSync(FREEDICT)) {
  console.error(
    'The references are missing. Run: apt install edict dict-freedict-eng-jpn',
  )
  process.exit(2)
}

const edict = readEdict(EDICT)
const freeDict = readFreeDict(FREEDICT)
const entries = readEntries('dictionary/entries')
const counts = { both: 0, 'EDICT only': 0, 'FreeDict only': 0, neither: 0 }

// Disagreement is a reason to reread a gloss, not a failure, so the exit code stays 0.
for (const entry of entries) {
  const inFreeDict = agrees(entry, freeDict)
  if (agrees(entry, edict)) counts[inFreeDict ? 'both' : 'EDICT only']++
  else if (inFreeDict) counts['FreeDict only']++
  else {
    counts.neither++
    console.log(`${entry.lemma}|${entry.gloss}`)
  }
}

console.error(`${entries.length} glosses agree with:`)
for (const [references, count] of Object.entries(counts)) {
  const percent = ((100 * count) / entries.length).toFixed(1)
  console.error(`  ${references}: ${count} (${percent}%)`)
}
