import { View } from 'react-native'

import { Projection } from '@/components/book/coverage-card'
import { Card } from '@/components/ui/card'
import { Figures } from '@/components/ui/figures'
import { Section } from '@/components/ui/section'
import { Caption, Figure, Headword, Title } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { summaryCopy } from '@/constants/copy/study'
import type { Coverage } from '@/services/study/coverage'

type AddedWord = { lemma: string; gloss: string }

type Props = {
  added: AddedWord[]
  knew: number
  /** What was studied: 章, パート or 本. */
  unit: string
  percentBefore: number
  coverage: Coverage
}

export function SessionSummary(props: Props) {
  const { added, knew, unit, percentBefore, coverage } = props
  return (
    <>
      <Card className='items-center gap-2'>
        <Title>{summaryCopy.title}</Title>
        <Caption>{summaryCopy.coverageOf(unit)}</Caption>
        <Figure testID='coverage-change' className='text-center'>
          {summaryCopy.change(percentBefore, coverage.percent)}
        </Figure>
        <Projection coverage={coverage} />
        {added.length > 0 && <Caption>{summaryCopy.projectedHint}</Caption>}
      </Card>
      <Figures
        items={[
          { label: summaryCopy.added, value: commonCopy.words(added.length) },
          { label: summaryCopy.knew, value: commonCopy.words(knew) },
        ]}
      />
    </>
  )
}

export function AddedWords({ words }: { words: AddedWord[] }) {
  return (
    <Section title={summaryCopy.added}>
      {words.map(({ lemma, gloss }) => (
        <View key={lemma} accessible className='px-4 py-2.5'>
          <Headword testID='added-lemma'>{lemma}</Headword>
          <Caption className='text-gray-600'>{gloss}</Caption>
        </View>
      ))}
    </Section>
  )
}
