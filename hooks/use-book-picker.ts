import { useRef } from 'react'

import { ROUTES } from '@/constants/routes'
import { importActions } from '@/controllers/import'
import { pickBookFile } from '@/services/device/book-picker'
import { warmUpReaders } from '@/services/formats/read-book'
import { goTo } from '@/utils/navigation.helpers'

/** Long enough for the picker to cover the screen. */
const WARM_UP_AFTER_MS = 500

export function useBookPicker() {
  const picking = useRef(false)
  return async function pickBook() {
    // The system picker refuses a second request while it is open.
    if (picking.current) return
    picking.current = true
    const warmUp = setTimeout(warmUpReaders, WARM_UP_AFTER_MS)
    const picked = await pickBookFile()
    clearTimeout(warmUp)
    picking.current = false

    if (picked.ok) void importActions.start(picked.value)
    else if (picked.failure === 'cancelled') return
    else importActions.refuse(picked.failure)
    goTo(ROUTES.import)
  }
}
