import { Projection } from '@/components/book/coverage-card'
import { CoverageRing } from '@/components/book/coverage-ring'
import { Card } from '@/components/ui/card'
import { Figures } from '@/components/ui/figures'
import { Caption, Figure, Title } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { summaryCopy } from '@/constants/copy/study'
import type { Coverage } from '@/services/study/coverage'

type Props = {
  added: number
  knew: number
  /** What was studied: 章, パート or 本. */
  unit: string
  percentBefore: number
  coverage: Coverage
  target: number
}

export function SessionSummary(props: Props) {
  const { added, knew, unit, percentBefore, coverage, target } = props
  return (
    <>
      <Card className='items-center gap-2'>
        <Title>{summaryCopy.title}</Title>
        <CoverageRing {...coverage} target={target} />
        <Caption>{summaryCopy.coverageOf(unit)}</Caption>
        <Figure testID='coverage-change' className='text-center'>
          {summaryCopy.change(percentBefore, coverage.percent)}
        </Figure>
        <Projection coverage={coverage} />
        {added > 0 && <Caption>{summaryCopy.projectedHint}</Caption>}
      </Card>
      <Figures
        items={[
          { label: summaryCopy.added, value: commonCopy.words(added) },
          { label: summaryCopy.knew, value: commonCopy.words(knew) },
        ]}
      />
    </>
  )
}
