import { ButtonPair } from '@/components/ui/button-pair'
import { Card } from '@/components/ui/card'
import { Body, Title } from '@/components/ui/text'
import { levelCopy } from '@/constants/copy/level'

const { offer } = levelCopy

type Props = { band: number; onAccept: () => void; onDecline: () => void }

export function LevelOffer({ band, onAccept, onDecline }: Props) {
  return (
    <Card className='border border-blue-200'>
      <Title>{offer.title}</Title>
      <Body>{offer.body(band)}</Body>
      <ButtonPair
        secondary={{ label: offer.decline, onPress: onDecline }}
        primary={{ label: offer.accept(band), onPress: onAccept }}
      />
    </Card>
  )
}
