import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { twMerge } from 'tailwind-merge'

import { commonCopy } from '@/constants/copy/common'

import { IconButton } from './icon-button'

type Props = {
  title: string
  onBack?: () => void
  actions?: ReactNode
  footer?: ReactNode
  /** On slate, for cards and forms. */
  grouped?: boolean
  /** The tab bar already clears the home bar. */
  inTabs?: boolean
  children: ReactNode
}

export function Screen(props: Props) {
  const { title, onBack, actions, footer, grouped, inTabs, children } = props
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View
      className='flex-1 bg-white'
      style={{ paddingTop: top, paddingBottom: inTabs ? 0 : bottom }}>
      <View className='min-h-14 flex-row items-center border-b border-slate-200 px-2'>
        {onBack && (
          <IconButton
            icon='chevron-left'
            label={commonCopy.back}
            onPress={onBack}
          />
        )}
        <Text
          role='heading'
          numberOfLines={2}
          className='my-1 min-w-0 flex-1 px-2 text-lg font-semibold leading-tight text-gray-900'>
          {title}
        </Text>
        {actions}
      </View>
      <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
        <View className={twMerge('flex-1', grouped && 'bg-slate-50')}>
          {children}
        </View>
        {footer ? (
          <View className='gap-3 border-t border-slate-200 px-4 py-3'>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}
