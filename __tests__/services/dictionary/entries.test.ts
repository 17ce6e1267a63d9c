import levelCheck from '@/assets/level-check.json'
import { parseEntry, readEntries } from '@/scripts/dictionary/entries'
import {
  agrees,
  parseEdict,
  parseFreeDict,
} from '@/scripts/dictionary/references'
import { dictionary } from '@/services/dictionary/bundled'

const entries = readEntries('dictionary/entries')
const rankOf = (lemma: string) => dictionary.rankOf(lemma) ?? NaN
const sensesOf = (lemma: string) =>
  dictionary.find(lemma)?.gloss.split('；') ?? []

describe('the written entries', () => {
  it('are all in the asset; if not, run `pnpm dictionary`', () => {
    const stale = entries.filter(
      ({ lemma, gloss }) => dictionary.find(lemma)?.gloss !== gloss,
    )
    expect(stale).toEqual([])
    expect(dictionary.size).toBe(entries.length)
  })

  it('punctuate their glosses one way', () => {
    const stray = /[;,()～…]|^[、；]|[、；]$|[、；]{2}|（[^）]*(（|$)/
    expect(entries.filter(({ gloss }) => stray.test(gloss))).toEqual([])
  })

  it.each([
    ['owl|2|n フクロウ', 'columns'],
    ['Owl|2|n フクロウ|An owl hooted.', 'headword'],
    ['owl|2|noun フクロウ|An owl hooted.', 'Bad sense'],
    ['owl|9|n フクロウ|An owl hooted.', 'level'],
    [`owl|2|n ${'梟'.repeat(25)}|An owl hooted.`, 'over 24'],
    [
      `owl|2|${Array(3)
        .fill('n3 ' + '梟'.repeat(20))
        .join('；')}|An owl.`,
      'over 60',
    ],
    ['owl|2|n フクロウ {+night}|An owl hooted.', 'Unknown cue'],
    ['owl|2|n フクロウ|An owl hooted.|owls', 'forms'],
  ])('may not be %s', (line, problem) => {
    expect(() => parseEntry(line)).toThrow(problem)
  })
})

describe('glosses', () => {
  it.each([
    ['presently', 'まもなく'],
    ['fancy', '空想する'],
    ['countenance', '表情'],
    ['shrug', '肩をすくめる'],
    ['sullen', '不機嫌な'],
    ['carriage', '馬車'],
  ])('put the sense usual in fiction first: %s', (lemma, sense) => {
    expect(sensesOf(lemma)[0]).toContain(sense)
  })

  it.each([
    ['want', '欠けている'],
    ['sensible', '気づいている'],
    ['address', '物腰'],
    ['length', 'ついに'],
    ['spectacle', '眼鏡'],
    ['premise', '敷地'],
  ])('keep the sense that older books use: %s', (lemma, sense) => {
    expect(sensesOf(lemma).join()).toContain(sense)
  })

  it.each([
    ['gay', '同性愛の', '陽気な'],
    ['charger', '充電器', '軍馬'],
    ['casket', '棺', '小箱'],
    ['precinct', '分署', '構内'],
  ])('keep the modern sense beside the dated one: %s', (lemma, now, dated) => {
    expect(sensesOf(lemma).join()).toContain(now)
    expect(sensesOf(lemma).join()).toContain(dated)
  })

  it.each(['negro', 'gypsy', 'squaw', 'whore', 'bastard'])(
    'mark %s as offensive',
    (lemma) => {
      expect(sensesOf(lemma)[0]).toMatch(/(差別語|卑)）/)
    },
  )
})

describe('ranks', () => {
  it.each(['rabbit', 'soup', 'pig', 'aunt', 'umbrella', 'bucket', 'apron'])(
    'take a 3,000-word reader to know %s',
    (lemma) => {
      expect(rankOf(lemma)).toBeLessThanOrEqual(3000)
    },
  )

  it.each([
    ['anxiously', 'anxious'],
    ['darkness', 'dark'],
    ['softly', 'soft'],
    ['uncomfortable', 'comfortable'],
    ['sullenly', 'sullen'],
  ])('keep %s near %s', (derived, base) => {
    expect(rankOf(derived)).toBeGreaterThan(rankOf(base))
    expect(rankOf(derived)).toBeLessThan(rankOf(base) * 2.5)
  })

  it.each(['presently', 'comely', 'highness'])(
    'do not take %s as known with its base',
    (lemma) => {
      expect(rankOf(lemma)).toBeGreaterThan(5000)
    },
  )

  it.each(['don', 'haven'])(
    'do not credit %s with the count of a contraction',
    (lemma) => {
      expect(rankOf(lemma)).toBeGreaterThan(7000)
    },
  )

  it('leave every word of the level check in its band', () => {
    const limits = [0, 1000, 2000, 3000, 5000, 8000, 12_000, 20_000]
    const strays = levelCheck.bands.flatMap((words, band) =>
      words.filter(
        (word) =>
          !(rankOf(word) > limits[band] && rankOf(word) <= limits[band + 1]),
      ),
    )
    expect(strays).toEqual([])
    expect(levelCheck.fakes.filter(dictionary.lemmaOf)).toEqual([])
  })
})

describe('the check against references', () => {
  const edict = parseEdict(
    [
      '静か [しずか] /(adj-na) (1) quiet/(2) calm/(P)/',
      '走る [はしる] /(v5r,vi) to run/',
      '上着 [うわぎ] /(n) coat worn on a calm day/',
    ].join('\n'),
  )
  const freeDict = parseFreeDict(
    ['dining room /daining/ <n>', '1. 食堂, ダイニング', 'a room'].join('\n'),
  )
  const entry = (lemma: string, gloss: string) =>
    parseEntry(`${lemma}|1|n ${gloss.replace('；', '；n ')}|An example.`)

  it.each([
    ['calm', '静かな', true],
    ['calmly', '落ち着いて、静かに', true],
    ['run', '（人が）走る；経営する', true],
    ['run', '歩く', false],
    ['run', '逃走者', false],
    ['calm', '上着', false],
  ])('EDICT on %s = %s: %s', (lemma, gloss, expected) => {
    expect(agrees(entry(lemma, gloss), edict)).toBe(expected)
  })

  it('finds a compound in FreeDict however it is spaced', () => {
    expect(agrees(entry('dining-room', '家の食堂'), freeDict)).toBe(true)
    expect(agrees(entry('dining-room', '寝室'), freeDict)).toBe(false)
  })
})
