import { ActivityIndicator, View } from 'react-native'

import { COLORS } from '@/constants/colors'
import { commonCopy } from '@/constants/copy/common'

import { Button, type ButtonProps } from './button'
import { Icon, type IconName } from './icon'
import { ScrollBody } from './scroll-body'
import { Body, Title } from './text'

type Props = {
  icon: IconName
  title: string
  body?: string
  action?: ButtonProps
}

/** An empty, finished or failed state, with what to do next. */
export function Notice({ icon, title, body, action }: Props) {
  return (
    <ScrollBody>
      <View className='grow items-center justify-center gap-3 px-2 py-6'>
        <View className='mb-2 rounded-full bg-blue-50 p-6'>
          <Icon name={icon} size={36} color='blue600' />
        </View>
        <Title className='text-center'>{title}</Title>
        {body !== undefined && <Body className='text-center'>{body}</Body>}
        {action && <Button className='mt-3 px-8' {...action} />}
      </View>
    </ScrollBody>
  )
}

export function Busy() {
  return (
    <View className='min-h-16 flex-1 justify-center'>
      <ActivityIndicator
        accessibilityLabel={commonCopy.loading}
        color={COLORS.blue600}
      />
    </View>
  )
}
