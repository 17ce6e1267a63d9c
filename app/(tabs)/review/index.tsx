import { GradeButtons } from '@/components/review/grade-buttons'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Busy, Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { TapArea } from '@/components/ui/tappable'
import { Caption } from '@/components/ui/text'
import { WordCard } from '@/components/word/word-card'
import { commonCopy } from '@/constants/copy/common'
import { reviewCopy } from '@/constants/copy/review'
import { useReview } from '@/hooks/use-review'

export default function ReviewScreen() {
  const { dueNow, shown, revealed, reveal, grade, whatComesNext } = useReview()
  const frame = { grouped: true, inTabs: true, title: commonCopy.tabs.review }
  if (!shown)
    return (
      <Screen {...frame}>
        {dueNow > 0 ? (
          <Busy />
        ) : (
          <Notice icon='check' title={reviewCopy.done} body={whatComesNext} />
        )}
      </Screen>
    )
  const { word, card, onSpeak } = shown
  return (
    <Screen
      {...frame}
      actions={<Caption className='px-2'>{reviewCopy.left(dueNow)}</Caption>}
      footer={
        revealed ? (
          <GradeButtons stage={word.stage} onGrade={grade} />
        ) : (
          <Button
            label={reviewCopy.reveal}
            className='min-h-14'
            onPress={reveal}
          />
        )
      }>
      <ScrollBody key={word.lemma}>
        <TapArea className='grow' onPress={reveal}>
          <Card>
            <WordCard card={card} meaningHidden={!revealed} onSpeak={onSpeak} />
          </Card>
        </TapArea>
      </ScrollBody>
    </Screen>
  )
}
