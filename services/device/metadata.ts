import { getNetworkStateAsync } from 'expo-network'

import {
  type BookMetadataLookup,
  Offline,
} from '@/services/import/metadata-lookup'

/** Calls no service, so it can only tell "offline" from "not available". */
export const metadataLookup: BookMetadataLookup = {
  async find() {
    const { isConnected } = await getNetworkStateAsync()
    if (!isConnected) throw new Offline()
    return undefined
  },
}
