import { Text, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Caption, Figure, Label } from '@/components/ui/text'
import { bookCopy } from '@/constants/copy/book'
import { type Coverage, daysToTarget } from '@/services/study/coverage'

import { CoverageRing } from './coverage-ring'

type Props = { coverage: Coverage; target: number; dailyNewLimit: number }

function Outlook({ coverage, target, dailyNewLimit }: Props) {
  if (coverage.targetMet)
    return (
      <>
        <Figure className='text-green-700'>{bookCopy.targetMet}</Figure>
        <Caption>{bookCopy.readyToRead(target)}</Caption>
        {coverage.toEasyReading && (
          <Label>{bookCopy.toEasyReading(coverage.toEasyReading)}</Label>
        )}
      </>
    )
  if (coverage.wordsToTarget === 0) return <Label>{bookCopy.noneLeft}</Label>
  const days = daysToTarget(coverage, dailyNewLimit)
  return (
    <>
      <View className='flex-row flex-wrap items-baseline'>
        <Figure>{bookCopy.wordsLeft(coverage)}</Figure>
        <Caption>{bookCopy.ofWhichLearning(coverage)}</Caption>
      </View>
      <Label className='text-green-700'>
        {bookCopy.reaches(coverage, target)}
      </Label>
      {days > 0 && <Caption>{bookCopy.days(days, dailyNewLimit)}</Caption>}
    </>
  )
}

export function Projection({ coverage }: { coverage: Coverage }) {
  if (!coverage.keyWords.some(({ learning }) => learning)) return null
  return (
    <View className='flex-row items-center gap-2'>
      <View className='h-3 w-3 rounded-full bg-blue-300' />
      <Text className='shrink text-sm font-medium text-gray-700'>
        {bookCopy.projected(coverage.projectedPercent)}
      </Text>
    </View>
  )
}

export function CoverageCard(props: Props) {
  const { coverage, target } = props
  return (
    <Card className='gap-2'>
      <View className='flex-row flex-wrap items-center justify-center gap-3'>
        <CoverageRing {...coverage} target={target} />
        <View className='min-w-36 flex-1 gap-1'>
          <Outlook {...props} />
        </View>
      </View>
      <Projection coverage={coverage} />
      <Caption>{bookCopy.coverageMeaning(coverage, target)}</Caption>
      {coverage.ceilingPercent !== undefined && (
        <Caption>{bookCopy.outOfReach(target)}</Caption>
      )}
    </Card>
  )
}
