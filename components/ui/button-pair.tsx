import { View } from 'react-native'

import { Button, type ButtonProps } from './button'

type Props = { secondary: ButtonProps; primary: ButtonProps }

/** Splits 1:2, and stacks the buttons sooner than break a label. */
export function ButtonPair({ secondary, primary }: Props) {
  return (
    <View className='flex-row flex-wrap gap-3'>
      <Button
        tone='secondary'
        className='min-w-[32%] max-w-full grow px-3'
        {...secondary}
      />
      <Button className='max-w-full grow-[100]' {...primary} />
    </View>
  )
}
