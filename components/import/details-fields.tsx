import { TextField } from '@/components/ui/text-field'
import { importCopy } from '@/constants/copy/import'
import type { BookDetails } from '@/controllers/stores/shelf.store'

type Props = {
  typed: BookDetails
  valid: boolean
  edit: (fields: Partial<BookDetails>) => void
}

export function DetailsFields({ typed, valid, edit }: Props) {
  return (
    <>
      <TextField
        label={importCopy.titleField}
        value={typed.title}
        error={valid ? undefined : importCopy.titleMissing}
        onChange={(title) => edit({ title })}
      />
      <TextField
        label={importCopy.authorField}
        value={typed.author ?? ''}
        onChange={(author) => edit({ author })}
      />
    </>
  )
}
