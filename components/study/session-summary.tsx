import { View } from 'react-native'

import { Projection } from '@/components/book/coverage-card'
import { Card } from '@/components/ui/card'
import { Figures } from '@/components/ui/figures'
import { Section } from '@/components/ui/section'
import { Caption, Figure, Headword, Title } from '@/components/ui/text'
import { RowGloss } from '@/components/word/word-row'
import { expressionsCopy } from '@/constants/copy/expressions'
import { previewCopy, summaryCopy } from '@/constants/copy/study'
import { headwordOf, isExpression } from '@/services/dictionary/entry'
import type { Coverage } from '@/services/study/coverage'
import type { ListKind } from '@/services/study/lists'

type AddedWord = { lemma: string; gloss: string }

type Props = {
  kind: ListKind
  added: AddedWord[]
  knew: number
  hadExpressions: boolean
  /** What was studied: 章, パート or 本. */
  unit: string
  percentBefore: number
  coverage: Coverage
}

export function SessionSummary(props: Props) {
  const { added, knew, hadExpressions, unit, percentBefore, coverage } = props
  const { count } = previewCopy.lists[props.kind]
  return (
    <>
      <Card className='items-center gap-2'>
        <Title>{summaryCopy.title}</Title>
        <Caption>{summaryCopy.coverageOf(unit)}</Caption>
        <Figure testID='coverage-change' className='text-center'>
          {summaryCopy.change(percentBefore, coverage.percent)}
        </Figure>
        <Projection coverage={coverage} />
        {added.some(({ lemma }) => !isExpression(lemma)) && (
          <Caption>{summaryCopy.projectedHint}</Caption>
        )}
        {hadExpressions && <Caption>{expressionsCopy.notCounted}</Caption>}
      </Card>
      <Figures
        items={[
          { label: summaryCopy.added(props.kind), value: count(added.length) },
          { label: summaryCopy.knew(props.kind), value: count(knew) },
        ]}
      />
    </>
  )
}

export function AddedWords({ kind, added }: Pick<Props, 'kind' | 'added'>) {
  return (
    <Section title={summaryCopy.added(kind)}>
      {added.map(({ lemma, gloss }) => (
        <View key={lemma} accessible className='px-4 py-2.5'>
          <Headword testID='added-lemma'>{headwordOf(lemma)}</Headword>
          <RowGloss lemma={lemma} gloss={gloss} />
        </View>
      ))}
    </Section>
  )
}
