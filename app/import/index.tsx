import { Redirect, router } from 'expo-router'

import { DetailsFields } from '@/components/import/details-fields'
import { ImportProgress } from '@/components/import/import-progress'
import { ImportReport } from '@/components/import/import-report'
import { LeftOutPieces } from '@/components/import/left-out-pieces'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { commonCopy } from '@/constants/copy/common'
import { importCopy } from '@/constants/copy/import'
import { ROUTES } from '@/constants/routes'
import { useBookPicker } from '@/hooks/use-book-picker'
import { useDetailsForm } from '@/hooks/use-details-form'
import { type FinishedImport, useImport } from '@/hooks/use-import'
import { useImportReport } from '@/hooks/use-import-report'
import type { Book } from '@/services/storage/records'
import { goBack } from '@/utils/navigation.helpers'

const FRAME = { title: importCopy.title, onBack: goBack }

const openBook = ({ id }: Book) => router.replace(ROUTES.book(id))

function ImportedBook({ book, done }: { book: Book; done: FinishedImport }) {
  const { read, putBack, moving } = done
  const { namesake, move } = useImportReport(book)
  const form = useDetailsForm(book, () => openBook(book))
  return (
    <Screen
      {...FRAME}
      grouped
      footer={
        <Button
          label={importCopy.save}
          disabled={!form.valid || moving !== undefined}
          onPress={form.save}
        />
      }>
      <ImportReport
        book={book}
        namesake={namesake}
        pagesWithoutText={read.pagesWithoutText}>
        <Card className='gap-4'>
          <DetailsFields {...form} />
          <Button
            label={form.lookingUp ? importCopy.lookingUp : importCopy.lookUp}
            tone='tinted'
            disabled={!form.valid || form.lookingUp}
            onPress={form.lookUp}
          />
        </Card>
        <LeftOutPieces
          pieces={read.leftOut}
          putBack={putBack}
          moving={moving}
          onMove={move}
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
  if (state.phase === 'done') return <ImportedBook book={book} done={state} />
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
