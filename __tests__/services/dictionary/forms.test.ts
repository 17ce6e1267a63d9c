import { findWords } from '@/services/analysis/words'
import { dictionary } from '@/services/dictionary/bundled'

const pairs = (list: string) => list.split(', ').map((pair) => pair.split(' '))

it.each(
  pairs(
    'goose geese, other others, few fewer, woman women, potato potatoes, lady ladies, stomach stomachs, go gone, lie lying, ' +
      'admit admitted, visit visited, travel travelled, travel traveled, panic panicking, ' +
      'singe singeing, see seeing, big bigger, happy happiest, mere merest, ' +
      'color coloured, center centres, apologize apologising, distress distressed, ' +
      'text texted, steeple steepled',
  ),
)('%s has the form %s', (lemma, form) => {
  expect(dictionary.find(lemma)?.forms).toContain(form)
})

it.each(
  pairs(
    'star stare, star stared, hop hoping, even evening, doe does, wee weed, ' +
      'own owner, numb number, sing singed, go goed, be bes, human humen, ' +
      'homework homeworks, quoth quothing, short shorts, booty booties, autism autisms',
  ),
)('%s has no form %s', (lemma, form) => {
  expect(dictionary.find(lemma)?.forms).not.toContain(form)
})

it('reads every headword and form as one recognised word', () => {
  const spellings = Array.from({ length: dictionary.size }, (_, index) =>
    dictionary.entryAt(index + 1),
  )
    .flatMap(({ lemma, forms }) => [lemma, ...forms])
    .filter((spelling) => spelling.length > 1)
  const lost = spellings.filter((spelling) => {
    const words = findWords(`“${spelling}”`, dictionary)
    return words.length !== 1 || words[0].rank === undefined
  })
  expect(lost).toEqual([])
})
