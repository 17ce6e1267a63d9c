import { analyse, tokensOf } from './support'

const reads = (cases: [marked: string, lemma: string][]) =>
  it.each(cases)('%s → %s', async (marked, lemma) => {
    const tokens = await tokensOf(marked.replace(/[[\]]/g, ''))
    const token = tokens.find(({ offset }) => offset === marked.indexOf('['))
    expect(token?.lemma).toBe(lemma)
  })

describe('the neighbours decide', () =>
  reads([
    ['She [saw] the gate.', 'see'],
    ['He cut it with a [saw].', 'saw'],
    ['He [rose] and left.', 'rise'],
    ['She picked a red [rose].', 'rose'],
    ['It was Mary’s [rose].', 'rose'],
    ['The sun [rose].', 'rise'],
    ['Marwick [left] the room.', 'leave'],
    ['He raised his [left] hand.', 'left'],
    ['It fell to the [ground].', 'ground'],
    ['He [ground] his teeth.', 'grind'],
    ['They found a [wound].', 'wound'],
    ['She [wound] the clock.', 'wind'],
    ['The [leaves] fell.', 'leaf'],
    ['I counted 12 [leaves].', 'leaf'],
    ['She [leaves] at noon.', 'leave'],
    ['It saved their [lives].', 'life'],
    ['He [lives] here.', 'live'],
    ['She [lay] on the grass.', 'lie'],
    ['I’ll [lay] the table.', 'lay'],
    ['He was a human [being].', 'being'],
    ['A consoling [thought] came.', 'thought'],
    ['They were [building] a wall.', 'build'],
    ['The [building] was old.', 'building'],
  ]))

describe('a rare reading wins where only it fits', () =>
  reads([
    ['I fear thou [art] lost.', 'be'],
    ['She studied [art] in Rome.', 'art'],
    ['Thou [wilt] repent it.', 'will'],
    ['Roses [wilt] in the heat.', 'wilt'],
    ['She bought a [felt] cap.', 'felt'],
    ['She [felt] cold.', 'feel'],
    ['Ducks [lay] eggs.', 'lay'],
    ['Bones [lay] everywhere.', 'lie'],
  ]))

describe('an adverb does not hide the word before it', () =>
  reads([
    ['She slowly [wound] wool.', 'wind'],
    ['It had never [ground] corn.', 'grind'],
  ]))

describe('a hyphen joins, and a dash parts', () =>
  reads([
    ['He said [rose]-jam was sweet.', 'rose'],
    ['He was a--[rose] and left.', 'rise'],
  ]))

describe('a headword that is also an inflection', () =>
  reads([
    ['He ran from the [burning] house.', 'burn'],
    ['She was very [tired].', 'tired'],
    ['He was a [learned] man.', 'learned'],
    ['He [learned] the song.', 'learn'],
    ['They had no [means] of escape.', 'means'],
  ]))

describe('frequency decides past a break', () => {
  reads([
    ['It was a\n[saw]', 'see'],
    ['It was a, [saw]', 'see'],
  ])

  it('and between chapters', async () => {
    const { lemmas } = await analyse('a', '  saw')
    expect(lemmas.map(({ lemma }) => lemma).sort()).toEqual(['a', 'see'])
  })
})
