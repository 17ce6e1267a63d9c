import { Card } from '@/components/ui/card'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Body, Caption, Figure, SectionTitle } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { levelCopy } from '@/constants/copy/level'
import type { Band } from '@/services/study/level'

import { BandChoices } from './band-choices'

type Props = { band: Band; lowered: boolean; onChoose: (band: Band) => void }

export function LevelResult({ band, lowered, onChoose }: Props) {
  return (
    <ScrollBody>
      <Card className='gap-2'>
        <SectionTitle className='text-center'>{levelCopy.result}</SectionTitle>
        <Figure
          testID='level-result'
          className='text-center text-4xl leading-snug text-blue-700'>
          {commonCopy.words(band)}
        </Figure>
        <Body>{levelCopy.meaning(band)}</Body>
        {lowered && <Caption>{levelCopy.lowered}</Caption>}
      </Card>
      <Caption>{levelCopy.change}</Caption>
      <BandChoices band={band} onChoose={onChoose} />
    </ScrollBody>
  )
}
