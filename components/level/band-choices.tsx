import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { commonCopy } from '@/constants/copy/common'
import { levelCopy } from '@/constants/copy/level'
import { type Band, BANDS } from '@/services/study/level'

type Props = { band?: number; onChoose: (band: Band) => void }

export function BandChoices({ band, onChoose }: Props) {
  return (
    <Section>
      {BANDS.map((own) => (
        <Row
          key={own}
          title={commonCopy.words(own)}
          detail={levelCopy.guides[own]}
          chosen={own === band}
          onPress={() => onChoose(own)}
        />
      ))}
    </Section>
  )
}
