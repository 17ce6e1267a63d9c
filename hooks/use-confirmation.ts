import { useState } from 'react'

import type { Question } from '@/components/ui/confirm-dialog'

/** Holds a ConfirmDialog's question until it is answered. */
export function useConfirmation() {
  const [question, setQuestion] = useState<Question>()
  const dismiss = () => setQuestion(undefined)
  const ask = (asked: Question) =>
    setQuestion({
      ...asked,
      onCancel: dismiss,
      onConfirm() {
        dismiss()
        asked.onConfirm()
      },
    })
  return { question, ask }
}
