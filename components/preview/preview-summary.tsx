import { View } from 'react-native'

import { Caption } from '@/components/ui/text'
import { bookCopy, describeGoal } from '@/constants/copy/book'
import type { Coverage } from '@/services/study/coverage'

type Props = { coverage: Coverage; target: number }

/** Stays above the list, so that each sorted word is seen to move the figures. Its lines never come or go. */
export function PreviewSummary({ coverage, target }: Props) {
  return (
    <View className='gap-0.5 border-b border-slate-200 bg-slate-50 px-4 py-2.5'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <Caption className='font-semibold text-gray-900'>
          {bookCopy.coverageOf(coverage.percent)}
        </Caption>
        <Caption className='text-gray-600'>
          {bookCopy.unknownRate(coverage.percent)}
        </Caption>
      </View>
      <Caption className='font-semibold text-blue-700'>
        {describeGoal(coverage, target)}
      </Caption>
    </View>
  )
}
