import { readSentence } from '@/services/analysis/read-words'
import { dictionary } from '@/services/dictionary/bundled'
import { parseSenses } from '@/services/dictionary/senses'
import { chooseSense } from '@/services/meaning/choose-sense'
import { weighCues } from '@/services/meaning/weigh-cues'

function placeOf(marked: string) {
  const stream = readSentence(marked.replace('*', ''), dictionary)
  const at = [...stream.offsets].indexOf(marked.indexOf('*'))
  return { stream, first: at, last: at, objectAfter: at }
}

it.each([
  ['tear', 'v', 'She *shed tears.', 'She *shed her coat.'],
  ['>with', 'v', 'They *charged him with it.', 'They *charged at him.'],
  ['<in', 'n', 'He left in a great *passion.', 'It was his *passion.'],
  ['@clothes', 'v', 'She *shed her wet coat.', 'It *shed a cold light.'],
  ['@person', 'adj', 'A *dim young clerk came.', 'It was a *dim room.'],
  ['@person', 'adj', 'The clerk was rather *dim.', 'The room was *dim.'],
  ['@animal', 'n', 'A *pack of wolves came.', 'A *pack of lies came.'],
  ['<@person', 'v', 'The boy had *shrunk.', 'The shirt had *shrunk.'],
  ['+obj', 'v', 'He *melted the lead.', 'The ice *melted in the sun.'],
  ['+obj', 'v', 'The lead was *melted.', 'The ice had *melted.'],
  ['+noobj', 'v', 'The ice *melted.', 'He *melted it.'],
  ['+to', 'v', 'He *failed to come.', 'He *went to town.'],
  ['+that', 'v', 'I *gather he left.', 'I *gather wood.'],
  ['+ing', 'v', 'He *kept talking.', 'He *kept bees.'],
  ['+self', 'v', 'She *composed herself.', 'She *composed a song.'],
  ['+passive', 'v', 'He was *moved.', 'He had *moved.'],
  ['+quote', 'v', '“No,” he *snapped.', 'The twig *snapped.'],
  ['+neg', 'v', 'I can’t *abide him.', 'They *abide here.'],
  ['+plural', 'n', 'He hid his *scruples.', 'He hid his *scruple.'],
  ['+a', 'n', 'It was a small *mercy.', 'He showed *mercy.'],
  ['+bare', 'n', 'He showed *mercy.', 'It was a small *mercy.'],
  ['+poss', 'n', 'I knew Tom’s *temper.', 'He had a *temper.'],
  ['+num', 'n', 'It cost six *crowns.', 'He wore the *crown.'],
  ['+attr', 'adj', 'I saw the *late king.', 'The king was *late.'],
  ['+pred', 'adj', 'The king was *late.', 'It was the *late king.'],
  ['+adj', 'adv', 'It is *fairly good.', 'He won *fairly.'],
  ['+end', 'adv', 'He won *fairly.', 'It is *fairly good.'],
  ['+cap', 'n', 'I saw the *Count.', 'I lost the *count.'],
  ['+old', 'adj', 'Thus we were *gay.', 'We were *gay.'],
])('the cue %s of a %s holds in %s, not in %s', (cue, pos, holds, fails) => {
  const weigh = (marked) => weighCues({ ...placeOf(marked), pos }, [cue])
  expect(weigh(holds)).toBeGreaterThan(0)
  expect(weigh(fails)).toBeLessThanOrEqual(0)
})

describe('choosing a sense', () => {
  const senses = parseSenses('n5 土手 {river}；n4 銀行 {money}；v1 傾く')
  const choose = (marked, noun = 1) => {
    const chanceOf = (pos) => (pos === 'n' ? noun : 1 - noun)
    const { sense, sure } = chooseSense(senses, placeOf(marked), chanceOf)
    return [sense.gloss, sure]
  }

  it('takes the commonest without cues, but is not sure', () => {
    expect(choose('He saw the *bank.')).toEqual(['土手', false])
  })

  it('is sure when a cue stands near', () => {
    expect(choose('The *bank lent money.')).toEqual(['銀行', true])
  })

  it('is not sure when the cues disagree, or the grammar is in doubt', () => {
    expect(choose('The river *bank hid money.')[1]).toBe(false)
    expect(choose('The *bank lent money.', 0.6)).toEqual(['銀行', false])
  })

  it('lets no cue overrule the grammar', () => {
    expect(choose('Planes *bank over rivers.', 0.1)).toEqual(['傾く', true])
  })
})
