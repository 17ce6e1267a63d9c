import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { parseArgs } from 'node:util'

import { dictionary } from '@/services/dictionary/bundled'

import { explainUses } from './explain-uses'
import { type Report, reportOn } from './report'

const USAGE = `Usage: analyze FILE [--level 3000] [--target 95] [--current 0] [--chapter N] [--json]
       analyze --dictionary [--json]
       analyze --explain FILE [--json]`
const KEY_WORDS_SHOWN = 20

function wholeNumber(name: string, text: string, most = Infinity) {
  if (/^\d+$/.test(text) && Number(text) <= most) return Number(text)
  throw new RangeError(
    `--${name} must be a whole number${most < Infinity ? ` up to ${most}` : ''}, not "${text}"`,
  )
}

const listFirst = (words: { lemma: string; count: number; gloss: string }[]) =>
  words
    .slice(0, KEY_WORDS_SHOWN)
    .map(
      ({ lemma, count, gloss }) =>
        `${`${count}`.padStart(6)}  ${lemma.padEnd(16)} ${gloss}`,
    )

function summarise(report: Report, target: number) {
  if (report.outcome === 'too-large') return 'Refused: the book is too large'
  if (report.outcome === 'unreadable') return `Unreadable: ${report.reason}`
  return [
    report.title,
    `${report.chapters.length} chapters, ${report.totalTokens} tokens`,
    `Coverage ${report.coverage.toFixed(1)}%, ${report.wordsToTarget} more words to ${target}%`,
    ...report.sections.map(
      ({ title, characters, isStory, reason }) =>
        `${isStory ? 'story ' : 'matter'} ${`${characters}`.padStart(7)}  ${title || '(no heading)'}: ${reason}`,
    ),
    ...report.leftOut.map(
      ({ title, words }) => `Left out: ${title}, ${words} words`,
    ),
    ...listFirst(report.keyWords),
    `${report.expressions.length} expressions`,
    ...listFirst(report.expressions),
  ].join('\n')
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      level: { type: 'string', default: '3000' },
      target: { type: 'string', default: '95' },
      current: { type: 'string', default: '0' },
      chapter: { type: 'string' },
      json: { type: 'boolean' },
      dictionary: { type: 'boolean' },
      explain: { type: 'string' },
    },
  })
  if (values.dictionary) {
    const entries = Array.from({ length: dictionary.size }, (_, index) =>
      dictionary.entryAt(index + 1),
    )
    return console.log(
      values.json ? JSON.stringify(entries) : `${entries.length} entries`,
    )
  }
  if (values.explain !== undefined) {
    const found = explainUses(readFileSync(values.explain, 'utf8'))
    return console.log(
      values.json
        ? JSON.stringify(found)
        : found.map((one) => Object.values(one).join('\t')).join('\n'),
    )
  }
  if (positionals.length !== 1) throw new Error(USAGE)

  const options = {
    level: wholeNumber('level', values.level),
    target: wholeNumber('target', values.target, 100),
    current: wholeNumber('current', values.current),
    chapter:
      values.chapter === undefined
        ? undefined
        : wholeNumber('chapter', values.chapter),
  }
  const [path] = positionals
  const report = await reportOn(
    new Uint8Array(readFileSync(path)),
    basename(path),
    options,
  )
  console.log(
    values.json ? JSON.stringify(report) : summarise(report, options.target),
  )
  if (report.outcome !== 'ready') process.exitCode = 1
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 2
})
