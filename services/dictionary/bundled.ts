import asset from '@/assets/dictionary.json'

import { openDictionary } from './dictionary'

export const dictionary = openDictionary(asset)
