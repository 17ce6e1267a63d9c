import { Redirect, router } from 'expo-router'

import { ImportProgress } from '@/components/import/import-progress'
import { ImportReport } from '@/components/import/import-report'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import { commonCopy } from '@/constants/copy/common'
import { importCopy } from '@/constants/copy/import'
import { ROUTES } from '@/constants/routes'
import { useBookPicker } from '@/hooks/use-book-picker'
import { useDetailsForm } from '@/hooks/use-details-form'
import { useImport } from '@/hooks/use-import'
import type { Book } from '@/services/storage/records'
import { goBack } from '@/utils/navigation.helpers'

const FRAME = { title: importCopy.title, onBack: goBack }

const openBook = ({ id }: Book) => router.replace(ROUTES.book(id))

function ImportedBook({ book }: { book: Book }) {
  const form = useDetailsForm(book, () => openBook(book))
  return (
    <Screen
      {...FRAME}
      grouped
      footer={
        <Button
          label={importCopy.save}
          disabled={!form.valid}
          onPress={form.save}
        />
      }>
      <ImportReport book={book}>
        <TextField
          label={importCopy.titleField}
          value={form.typed.title}
          error={form.valid ? undefined : importCopy.titleMissing}
          onChange={(title) => form.edit({ title })}
        />
        <TextField
          label={importCopy.authorField}
          value={form.typed.author ?? ''}
          onChange={(author) => form.edit({ author })}
        />
        <Button
          label={form.lookingUp ? importCopy.lookingUp : importCopy.lookUp}
          tone='tinted'
          disabled={!form.valid || form.lookingUp}
          onPress={form.lookUp}
        />
      </ImportReport>
    </Screen>
  )
}

export default function ImportScreen() {
  const { state, book } = useImport()
  const pickBook = useBookPicker()
  if (state.phase === 'working')
    return (
      <Screen
        {...FRAME}
        footer={
          <Button label={commonCopy.cancel} tone='secondary' onPress={goBack} />
        }>
        <ImportProgress {...state} />
      </Screen>
    )
  if (state.phase === 'refused')
    return (
      <Screen
        {...FRAME}
        footer={<Button label={importCopy.pickAnother} onPress={pickBook} />}>
        <Notice icon='alert-circle' {...importCopy.refusals[state.failure]} />
      </Screen>
    )
  if (!book) return <Redirect href={ROUTES.library} />
  if (state.phase === 'done') return <ImportedBook book={book} />
  return (
    <Screen
      {...FRAME}
      footer={
        <Button label={importCopy.openBook} onPress={() => openBook(book)} />
      }>
      <Notice
        icon='book'
        title={importCopy.duplicate}
        body={importCopy.duplicateBody(book.title)}
      />
    </Screen>
  )
}
