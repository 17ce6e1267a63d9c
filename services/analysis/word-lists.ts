export const wordSet = (words: string) => new Set(words.split(' '))

/** These stand before a name, so their stop never ends a sentence. */
export const SHORTENED_TITLES = wordSet(
  'mr mrs ms messrs mme mlle mm dr prof rev hon ste mt ft capt col gen lt lieut maj sgt cpl pvt adm cmdr gov sen rep pres supt insp det fr wm chas geo thos jas',
)

/** Whatever capitalised word follows one of these is a name, even King. */
export const HONORIFICS = wordSet(
  'mr mrs ms miss misses messrs mister missus missis mme mlle dr st',
)

/** Ranks, offices and kin. They are words, before a name and in place of one. */
export const TITLES = wordSet(
  'sir madam madame mademoiselle monsieur signor signora senor senora herr frau dame master mistress lord lady king queen prince princess emperor empress duke duchess marquis marquess marchioness earl count countess viscount baron baroness baronet sultan squire ' +
    "admiral commodore comrade general colonel major captain cap'n commander lieutenant ensign sergeant corporal private chief inspector superintendent constable detective officer sheriff marshal " +
    'president governor chancellor commissioner secretary senator mayor alderman councillor judge justice lawyer doctor doc professor nurse farmer widow ' +
    'saint pope cardinal archbishop bishop archdeacon deacon dean canon reverend parson pastor elder friar abbot rabbi ' +
    'father mother papa mamma mama pa ma dad daddy mum mom mummy mammy brother sister uncle aunt auntie aunty cousin grandfather grandmother grandpa grandma grandpapa grandmamma granny',
)

/** Powers and institutions, which are written like names and still mean what they say. */
export const INSTITUTIONS = wordSet(
  'god heaven hell paradise providence nature fate destiny fortune death scripture parliament congress government society church cathedral rectory vicarage parsonage academy university infirmary treasury',
)
