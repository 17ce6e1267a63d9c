import { readFileSync } from 'node:fs'

import { FITTED_CUES, WRITTEN_CUES } from '@/scripts/cues/cue-file'
import { buildAsset } from '@/scripts/dictionary/asset'
import { readEntries } from '@/scripts/dictionary/entries'
import { readSources } from '@/scripts/dictionary/sources'
import { parseExpression } from '@/scripts/expressions/entries'
import { parsePattern } from '@/scripts/expressions/parse-pattern'
import { analyseBook } from '@/services/analysis/analyse-book'
import { readSentence } from '@/services/analysis/read-words'
import { openDictionary } from '@/services/dictionary/dictionary'
import {
  findExpressions,
  spanOf,
} from '@/services/expressions/find-expressions'
import { LONGEST_STRETCH } from '@/services/expressions/tokens'
import { uninterrupted } from '@/services/pacing'

const PATTERNS = {
  'in spite of': 'in spite of',
  'put up': 'put/v OBJ? up',
  'put up with': 'put/v up with',
  'take in': 'take/v OBJ in [!OBJ]',
  'hand over': 'hand/v OBJ? over',
  'look after': 'look/v after [OBJ]',
  'run into': 'run/v into [OBJ:@person,debt]',
  "hold one's tongue": "hold/v one's tongue/n",
  'pride oneself on': 'pride/v oneself on',
  'take notice of': 'take/v MOD notice of?',
  'no sooner … than': 'no sooner ... than',
  'had better': 'had better [VERB]',
  'cannot help': "cannot,couldn't help [ING]",
  'used to': '[!BE,get/v] used to [VERB]',
  'at all': 'at all [END]',
  'in favor of': 'in favor of',
  'own (admit)': '[SUBJ:@person] own/v [CLAUSE]',
  'eye (watch)': 'eye/v',
  'steal (creep)': 'steal/v [into,away] {!money}',
  'let (rent)': '[BE] let/v {house room}',
  'the deep': '[in,into,cross/v] the deep [END]',
  'take a fancy to': 'take/v a ADJ? fancy to',
  'says I': 'says I [END,to] [END,me]',
  'what of': 'what of [END] [NOUN]',
  'be hanged': 'BE hanged',
  "at one's elbow": "at one's elbow",
  'bring back': 'bring/v OBJ back',
  'go on': '[!NEG] go/v on [!OBJ] [!and]',
  'take into account': 'take/v OBJ into MOD account',
  'draw (attract)': 'draw/v [OBJ:attention,crowd]',
  'play a part': 'play/v a,no part/n',
}

const dictionary = openDictionary(
  buildAsset(
    {
      entries: readEntries('dictionary/entries'),
      cues: [WRITTEN_CUES, FITTED_CUES]
        .map((path) => readFileSync(path))
        .join('\n'),
      expressions: Object.entries(PATTERNS).map(([lemma, pattern]) =>
        parseExpression(`${lemma}|4|${pattern}|v 意味|An example.`),
      ),
    },
    readSources(),
  ),
)

function found(text: string) {
  const stream = readSentence(text, dictionary)
  return findExpressions(stream).map((match) => {
    const { start, end } = spanOf(stream, match)
    return [
      dictionary.expressions.lemmas[match.expression],
      text.slice(start, end),
    ]
  })
}

it.each([
  ['She went in spite of the rain.', 'in spite of', 'in spite of'],
  ['He spoke in favour of it.', 'in favor of', 'in favour of'],
  ['She is putting up with it.', 'put up with', 'putting up with'],
  ['They put the old tent up.', 'put up', 'put the old tent up'],
  ['Hand over the key.', 'hand over', 'Hand over'],
  ['They put her up.', 'put up', 'put her up'],
  ['The trick took Marwick in.', 'take in', 'took Marwick in'],
  ['I was never taken in.', 'take in', 'taken in'],
  ['The child was well looked after.', 'look after', 'looked after'],
  ['She looked carefully after him.', 'look after', 'looked carefully after'],
  ['I ran into an old sailor.', 'run into', 'ran into'],
  ['He ran into debt.', 'run into', 'ran into'],
  ['Hold your tongue!', "hold one's tongue", 'Hold your tongue'],
  [
    'They held their own tongues.',
    "hold one's tongue",
    'held their own tongues',
  ],
  [
    'It held the miller’s tongue.',
    "hold one's tongue",
    'held the miller’s tongue',
  ],
  ['She prides herself upon it.', 'pride oneself on', 'prides herself upon'],
  ['He took no notice.', 'take notice of', 'took no notice'],
  [
    'He took the slightest notice of us.',
    'take notice of',
    'took the slightest notice of',
  ],
  [
    'No sooner had he left, than it rained.',
    'no sooner … than',
    'No sooner had he left, than',
  ],
  ['You had better go.', 'had better', 'had better'],
  ['You’d better go.', 'had better', 'You’d better'],
  ['I can’t help laughing.', 'cannot help', 'can’t help'],
  ['I cannot help laughing.', 'cannot help', 'cannot help'],
  ['I could not help laughing.', 'cannot help', 'could not help'],
  ['We used to swim there.', 'used to', 'used to'],
  ['It was no good at all.', 'at all', 'at all'],
  ['I must own that I was wrong.', 'own (admit)', 'own'],
  ['She eyed the cake.', 'eye (watch)', 'eyed'],
  ['He stole away.', 'steal (creep)', 'stole'],
  ['The house is let at last.', 'let (rent)', 'let'],
  ['It sank into the deep.', 'the deep', 'the deep'],
  ['They crossed the deep.', 'the deep', 'the deep'],
  ['Well, says I, go.', 'says I', 'says I'],
  ['It lay at my lady’s elbow.', "at one's elbow", 'at my lady’s elbow'],
  ['It lay at her own elbow.', "at one's elbow", 'at her own elbow'],
  ['They brought her back.', 'bring back', 'brought her back'],
  ['The rain went steadily on.', 'go on', 'went steadily on'],
  [
    'Take the old map into full account.',
    'take into account',
    'Take the old map into full account',
  ],
  ['It drew a large crowd.', 'draw (attract)', 'drew'],
  ['A crowd was drawn.', 'draw (attract)', 'drawn'],
  ['She went right on.', 'go on', 'went right on'],
  ['They put them all up.', 'put up', 'put them all up'],
  ['They put one of the tents up.', 'put up', 'put one of the tents up'],
  [
    'She brought her hat and coat back.',
    'bring back',
    'brought her hat and coat back',
  ],
  ['He was hanged.', 'be hanged', 'was hanged'],
  ['The love of money plays no part.', 'play a part', 'plays no part'],
])('%s holds %s', (text, lemma, marked) => {
  expect(found(text)).toEqual([[lemma, marked]])
})

it.each([
  'She ran into the house.',
  'The feast ran into Monday.',
  'She laid a hand over it.',
  'It was his own house.',
  'She shut her eyes.',
  'He took the coin in his hand.',
  'He had taken in the washing.',
  'I can help cleaning.',
  'A knife is not used to stir tea.',
  'They came at all hours.',
  'He stole away the money.',
  'The dog is let out.',
  'The lamp was hung.',
  'He brought the cart and went back.',
  'She put the book aside up there.',
  'He went on the stage.',
  'He went on and on.',
  'They never go on.',
  'She drew a map of the crowd.',
  'A map was drawn.',
  'What of, then?',
  'He came in, spite of all.',
  'No sooner. Better than that.',
  'It was in Spite of Bergen.',
])('%s holds none', (text) => {
  expect(found(text)).toEqual([])
})

it('spans a word that only fills a role, without owning it', () => {
  const text = 'She took a great fancy to him.'
  const [match] = findExpressions(readSentence(text, dictionary))
  expect(match).toMatchObject({ first: 1, last: 5 })
  expect([...match.members].sort()).toEqual([1, 2, 4, 5])
})

it.each([0, 1, 2, 3, 4, 5, 6])(
  'finds a phrase wherever the stretches of a long text part, after %i words',
  async (padding) => {
    const text =
      'rain '.repeat(padding) +
      'no sooner had he left, than then. '.repeat(LONGEST_STRETCH)
    const { expressions } = await analyseBook([text], dictionary, uninterrupted)
    expect(expressions).toMatchObject([
      { lemma: 'no sooner … than', countTotal: LONGEST_STRETCH },
    ])
  },
)

it('counts a book’s expressions by chapter, apart from its words', async () => {
  const { expressions, totalTokens } = await analyseBook(
    ['we won in spite of it', '', 'we won in', 'spite of it, in spite of all'],
    dictionary,
    uninterrupted,
  )
  expect(totalTokens).toBe(16)
  expect(expressions).toEqual([
    {
      lemma: 'in spite of',
      countTotal: 2,
      countByChapter: [0, 1, 3, 1],
      sentenceRefs: [0, 7, 11, 3, 13, 11],
    },
  ])
})

it.each([
  ['want|4|want/n|n 欠如|For want of it.', 'needs a hint'],
  ['at all|4|at all|adv 少しも', '5 columns'],
])('refuses the line %s', (line, problem) => {
  expect(() => parseExpression(line)).toThrow(problem)
})

it.each([
  ['at [all', 'Bad piece'],
  ['go/verb on', 'Unknown part of speech'],
  ['OBJ up', 'plain word'],
  ['go on ...', 'both sides'],
])('refuses the pattern %s', (pattern, problem) => {
  const lexicon = {
    ranksOf: () => [9],
    rankOf: () => 9,
    isHeadwordIn: () => true,
    variantsOf: (word) => [word],
  }
  expect(() => parsePattern(pattern, lexicon)).toThrow(problem)
})
