import { Stack } from 'expo-router'

import { TroubleScreen } from '@/components/trouble-screen'
import { Busy } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { bookCopy } from '@/constants/copy/book'
import { commonCopy, troubleCopy } from '@/constants/copy/common'
import { OpenBookContext, useBookLoader } from '@/hooks/use-open-book'
import { goBack } from '@/utils/navigation.helpers'

export default function BookLayout() {
  const open = useBookLoader()
  if (open === 'missing') return <TroubleScreen {...troubleCopy.notFound} />
  if (open === 'damaged') return <TroubleScreen {...bookCopy.damaged} />
  if (open === 'loading')
    return (
      <Screen grouped title={commonCopy.loading} onBack={goBack}>
        <Busy />
      </Screen>
    )
  return (
    <OpenBookContext value={open}>
      <Stack screenOptions={{ headerShown: false }} />
    </OpenBookContext>
  )
}
