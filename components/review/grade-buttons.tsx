import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { reviewCopy } from '@/constants/copy/review'
import type { Grade } from '@/services/storage/records'
import { nextStep } from '@/services/study/schedule'

const GRADES = ['again', 'hard', 'good'] as const

type Props = { stage: number; onGrade: (grade: Grade) => void }

export function GradeButtons({ stage, onGrade }: Props) {
  return (
    <View className='flex-row flex-wrap gap-2'>
      {GRADES.map((grade) => (
        <Button
          key={grade}
          label={reviewCopy.grades[grade]}
          detail={reviewCopy.after(nextStep(stage, grade).minutes)}
          tone={grade === 'good' ? 'primary' : 'secondary'}
          className='min-h-14 min-w-[31%] grow px-1'
          onPress={() => onGrade(grade)}
        />
      ))}
    </View>
  )
}
