import { formatCue, packCues } from '@/scripts/cues/cue-file'
import { examplesIn } from '@/scripts/cues/examples'
import { fitWeights } from '@/scripts/cues/regression'
import { readSentence } from '@/services/analysis/read-words'
import { dictionary } from '@/services/dictionary/bundled'
import { unpackCues } from '@/services/dictionary/cue-table'
import { ROLES } from '@/services/dictionary/entry'
import { roleAt } from '@/services/grammar/roles'

it.each([
  ['They *light the fire.', 'verb'],
  ['The *light was red.', 'noun'],
  ['It was a *light meal.', 'adjective'],
  ['She *watches the road.', 'third'],
  ['Both *watches were slow.', 'plural'],
  ['He had never quite *finished.', 'participle'],
  ['He *finished the wine.', 'past'],
  ['I’ll *water it.', 'verb'],
  ['The miller’s *help came late.', 'noun'],
  ['They ran very *fast.', 'adverb'],
])('%s is a %s', (marked, role) => {
  const stream = readSentence(marked.replace('*', ''), dictionary)
  expect(roleAt(stream, [...stream.offsets].indexOf(marked.indexOf('*')))).toBe(
    role,
  )
})

it('fits cues that survive being written and read again', () => {
  const examples = [
    { text: 'we shed it', tags: { 3: 'VBP' } },
    { text: 'my shed fell', tags: { 3: 'NN' } },
  ].flatMap(examplesIn)
  const spellings = []
  spellings[dictionary.placeOf('shed')] = 'shed'
  const lines = fitWeights(Array(300).fill(examples).flat()).map(
    ({ key, weights }) => formatCue(key, weights, spellings),
  )
  const { rows, weights } = unpackCues(
    packCues(lines.join('\n'), dictionary.placeOf),
  )
  const forNoun = ({ keys }) =>
    keys
      .flatMap((key) => rows.get(key) ?? [])
      .reduce(
        (sum, row) =>
          sum +
          weights[row + ROLES.indexOf('noun')] -
          weights[row + ROLES.indexOf('verb')],
        0,
      )
  expect(forNoun(examples[0])).toBeLessThan(0)
  expect(forNoun(examples[1])).toBeGreaterThan(0)
})
