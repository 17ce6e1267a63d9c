import type { PropsWithChildren } from 'react'
import { ScrollView } from 'react-native'

export function ScrollBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps='handled'
      contentContainerClassName='grow gap-4 p-4'>
      {children}
    </ScrollView>
  )
}
