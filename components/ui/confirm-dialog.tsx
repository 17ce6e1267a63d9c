import { Modal, ScrollView, View } from 'react-native'

import { commonCopy } from '@/constants/copy/common'

import { Button } from './button'
import { Body, Title } from './text'

export type Question = {
  title: string
  body: string
  confirm: string
  destructive?: boolean
  onConfirm: () => void
  /** Without it, the dialog only informs. */
  onCancel?: () => void
}

/** React Native's Alert does nothing in a browser. */
export function ConfirmDialog({ question }: { question?: Question }) {
  if (!question) return null
  const { title, body, confirm, destructive, onConfirm, onCancel } = question
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType='fade'
      aria-label={title}
      onRequestClose={onCancel ?? onConfirm}>
      <View className='flex-1 items-center justify-center bg-black/50 px-6 py-16'>
        <ScrollView
          className='w-full max-w-sm grow-0 rounded-3xl bg-white'
          contentContainerClassName='gap-3 p-6'>
          <Title>{title}</Title>
          <Body className='mb-2'>{body}</Body>
          <Button
            once={destructive}
            label={confirm}
            tone={destructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          {onCancel && (
            <Button
              label={commonCopy.cancel}
              tone='secondary'
              onPress={onCancel}
            />
          )}
        </ScrollView>
      </View>
    </Modal>
  )
}
