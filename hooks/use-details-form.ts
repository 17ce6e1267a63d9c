import { useEffect, useRef, useState } from 'react'

import { importCopy } from '@/constants/copy/import'
import {
  type BookDetails,
  shelfActions,
} from '@/controllers/stores/shelf.store'
import { metadataLookup } from '@/services/device/metadata'
import { lookUpDetails } from '@/services/import/metadata-lookup'
import type { Book } from '@/services/storage/records'
import { announce, reported } from '@/utils/toast.helpers'

const tidy = (typed: BookDetails) => ({
  ...typed,
  title: typed.title.trim(),
  author: typed.author?.trim() || undefined,
})

export function useDetailsForm(book: Book, onSaved: () => void) {
  const { id, title, author } = book
  const [firstTitle] = useState(title)
  const [typed, setTyped] = useState<BookDetails>({ title, author })
  const [lookingUp, setLookingUp] = useState(false)
  /** The details on screen; a lookup's answer applies only to those it was asked for. */
  const shown = useRef<BookDetails>(undefined)
  const details = tidy(typed)
  const valid = details.title !== ''

  useEffect(() => {
    shown.current = typed
    return () => (shown.current = undefined)
  }, [typed])

  const store = (edited: BookDetails) =>
    reported(shelfActions.setDetails(id, tidy(edited)))

  /** Stored as typed, so that leaving the screen loses nothing. */
  function edit(fields: Partial<BookDetails>) {
    const edited = { ...typed, ...fields }
    setTyped(edited)
    // Erasing a title letter by letter must not leave its first letter stored.
    void store({ ...edited, title: edited.title.trim() || firstTitle })
  }

  return {
    typed,
    valid,
    lookingUp,
    edit,
    async lookUp() {
      setLookingUp(true)
      const found = await lookUpDetails(
        metadataLookup,
        details.title,
        details.author,
      )
      setLookingUp(false)
      if (shown.current !== typed) return
      if (!found.ok)
        return announce({ title: importCopy.lookUpFailures[found.failure] })
      edit({
        ...found.value,
        title: found.value.title ?? typed.title,
        author: found.value.author ?? typed.author,
      })
    },
    async save() {
      if ((await store(typed)).ok) onSaved()
    },
  }
}
