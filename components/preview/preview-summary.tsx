import { View } from 'react-native'

import { Caption } from '@/components/ui/text'
import { bookCopy, describeDistance } from '@/constants/copy/book'
import type { Coverage } from '@/services/study/coverage'

/** Stays above the list, so that each sorted word is seen to move the figures. */
export function PreviewSummary({ coverage }: { coverage: Coverage }) {
  return (
    <View className='flex-row flex-wrap justify-between gap-x-3 border-b border-slate-200 bg-slate-50 px-4 py-2.5'>
      <Caption className='font-semibold text-gray-900'>
        {bookCopy.coverageOf(coverage.percent)}
      </Caption>
      <Caption className='font-semibold text-blue-700'>
        {describeDistance(coverage)}
      </Caption>
    </View>
  )
}
