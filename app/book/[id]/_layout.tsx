import { Stack, useLocalSearchParams } from 'expo-router'

import { WaitingForBook } from '@/components/book/rebuild-progress'
import { TroubleScreen } from '@/components/trouble-screen'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { bookCopy } from '@/constants/copy/book'
import { commonCopy, troubleCopy } from '@/constants/copy/common'
import { useBookDeletion } from '@/hooks/use-book-deletion'
import {
  OpenBookContext,
  useBookLoader,
  useRebuildPercent,
  useShelvedBook,
} from '@/hooks/use-open-book'
import { goBack, goToLibrary } from '@/utils/navigation.helpers'

function DamagedBook() {
  const book = useShelvedBook(useLocalSearchParams<{ id: string }>().id)
  const { question, askToDelete } = useBookDeletion(goToLibrary)
  const remove = book && {
    label: bookCopy.deleteBook,
    onPress: () => askToDelete(book),
  }
  return (
    <Screen title={book?.title ?? commonCopy.appName} onBack={goBack}>
      <Notice icon='alert-circle' {...bookCopy.damaged} action={remove} />
      <ConfirmDialog question={question} />
    </Screen>
  )
}

function LoadingBook() {
  const percent = useRebuildPercent(useLocalSearchParams<{ id: string }>().id)
  return (
    <Screen grouped title={commonCopy.loading} onBack={goBack}>
      <WaitingForBook percent={percent} />
    </Screen>
  )
}

export default function BookLayout() {
  const open = useBookLoader()
  if (open === 'missing') return <TroubleScreen {...troubleCopy.notFound} />
  if (open === 'damaged') return <DamagedBook />
  if (open === 'loading') return <LoadingBook />
  return (
    <OpenBookContext value={open}>
      <Stack screenOptions={{ headerShown: false }} />
    </OpenBookContext>
  )
}
