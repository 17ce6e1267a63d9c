import { Card } from '@/components/ui/card'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Body, Caption, Headword } from '@/components/ui/text'
import { levelCopy } from '@/constants/copy/level'

export function LevelQuestion({ word }: { word: string }) {
  return (
    <ScrollBody>
      <Card className='grow justify-center gap-4 py-10'>
        <Body className='text-center'>{levelCopy.question}</Body>
        <Headword
          testID='level-word'
          accessibilityLiveRegion='polite'
          className='text-center text-4xl leading-snug'>
          {word}
        </Headword>
      </Card>
      <Caption>{levelCopy.hint}</Caption>
    </ScrollBody>
  )
}
