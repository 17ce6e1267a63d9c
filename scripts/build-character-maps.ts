import { readFileSync, writeFileSync } from 'node:fs'

/** What English set in MS Mincho or MS Gothic, or their proportional twins, needs. */
const NAMES = ['90ms-RKSJ-H', '90msp-RKSJ-H', 'Adobe-Japan1-UCS2']

const maps = NAMES.map((name) => [
  name,
  readFileSync(`node_modules/pdfjs-dist/cmaps/${name}.bcmap`, 'base64'),
])
writeFileSync(
  'assets/character-maps.json',
  JSON.stringify(Object.fromEntries(maps)),
)
