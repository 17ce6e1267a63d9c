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

/** On its own inside a sheet, since iOS can freeze when one Modal closes within another. */
export function QuestionPanel({ question }: { question: Question }) {
  const { title, body, confirm, destructive, onConfirm, onCancel } = question
  return (
    <>
      <ScrollView className='mb-2 grow-0' contentContainerClassName='gap-3'>
        <Title>{title}</Title>
        <Body>{body}</Body>
      </ScrollView>
      <Button
        label={confirm}
        tone={destructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      {onCancel && (
        <Button label={commonCopy.cancel} tone='secondary' onPress={onCancel} />
      )}
    </>
  )
}

/** React Native's Alert does nothing in a browser. */
export function ConfirmDialog({ question }: { question?: Question }) {
  if (!question) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType='fade'
      aria-label={question.title}
      onRequestClose={question.onCancel ?? question.onConfirm}>
      <View className='flex-1 items-center justify-center bg-black/50 px-6 py-12'>
        <View className='w-full max-w-sm shrink gap-3 rounded-3xl bg-white p-6'>
          <QuestionPanel question={question} />
        </View>
      </View>
    </Modal>
  )
}
