import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Caption, Label } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'

type Props = {
  title: string
  hint: string
  value: number
  /** The value with its unit. */
  text: string
  range: { least: number; most: number }
  step: number
  onChange: (value: number) => void
}

export function StepperRow(props: Props) {
  const { title, hint, value, text, range, step, onChange } = props
  return (
    <View className='gap-1 px-4 py-3'>
      <View className='flex-row flex-wrap items-center justify-between gap-x-2'>
        <Label>{title}</Label>
        <View className='flex-row items-center'>
          <IconButton
            tinted
            repeatable
            icon='minus'
            label={commonCopy.decrease(title)}
            disabled={value <= range.least}
            onPress={() => onChange(Math.max(range.least, value - step))}
          />
          <Label
            accessibilityLiveRegion='polite'
            className='min-w-14 text-center font-semibold'>
            {text}
          </Label>
          <IconButton
            tinted
            repeatable
            icon='plus'
            label={commonCopy.increase(title)}
            disabled={value >= range.most}
            onPress={() => onChange(Math.min(range.most, value + step))}
          />
        </View>
      </View>
      <Caption>{hint}</Caption>
    </View>
  )
}
