import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Caption, Label } from '@/components/ui/text'
import { studyCopy } from '@/constants/copy/study'

export function LimitBanner() {
  return (
    <View
      testID='limit-banner'
      className='flex-row items-center gap-3 rounded-xl bg-amber-100 px-4 py-3'>
      <Icon name='moon' color='amber600' />
      <View className='flex-1'>
        <Label className='text-amber-900'>{studyCopy.limit}</Label>
        <Caption className='text-amber-900'>{studyCopy.limitHint}</Caption>
      </View>
    </View>
  )
}
