import { View } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { Chevron } from '@/components/ui/row'
import { spokenAs, Tappable } from '@/components/ui/tappable'
import { Caption, Label } from '@/components/ui/text'
import { bookCopy } from '@/constants/copy/book'
import { expressionsCopy } from '@/constants/copy/expressions'
import type { ChapterCoverage } from '@/services/study/chapters'
import { formatPercent } from '@/utils/format.helpers'

type Props = {
  chapter: ChapterCoverage
  target: number
  badge?: string
  onPress: () => void
}

export function ChapterRow({ chapter, target, badge, onPress }: Props) {
  const { title, percent, unknownWords, unknownExpressions } = chapter
  const unknown = bookCopy.unknownWords(unknownWords)
  const expressions =
    unknownExpressions > 0
      ? expressionsCopy.inChapterRow(unknownExpressions)
      : undefined
  const spoken = [title, badge, unknown, expressions, bookCopy.known(percent)]
  return (
    <Tappable
      testID='chapter-row'
      label={spokenAs(spoken)}
      className='min-h-16 flex-row items-center gap-2 bg-white px-4 py-3'
      onPress={onPress}>
      <View className='flex-1 gap-0.5'>
        <Label>{title}</Label>
        <View className='flex-row flex-wrap items-center gap-x-2'>
          {badge !== undefined && <Badge tone='blue' text={badge} />}
          <Caption>{unknown}</Caption>
          {expressions !== undefined && <Caption>{expressions}</Caption>}
        </View>
      </View>
      <Label className={percent >= target ? 'text-green-700' : undefined}>
        {formatPercent(percent)}
      </Label>
      <Chevron />
    </Tappable>
  )
}
