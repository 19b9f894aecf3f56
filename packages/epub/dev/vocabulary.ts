function splitWords(words: string): readonly string[] {
  return words.trim().split(/\s+/);
}

export const GIVEN_NAMES = splitWords(`
  Aldous Brisa Corwin Dagny Elowen Fitch Galen Hesper Idris Junia Kit Lorcan Mirabel Noor Osric
  Petra Quill Renée Soren Tamsin Ulla Vesper Wren Xavi Yara Zélie`);

export const SURNAMES = splitWords(`
  Ashdown Blackthorn Calloway Dunmore Everly Fairweather Grimsby Hallam Ironwood Jessop Kingsley
  Lockhart Merriman Northcott Oakhurst Penhallow Quennell Ravensby Stroud Tolliver`);

export const NOUNS = splitWords(`
  anchor apron attic balcony banner barge basket beacon bell blanket boat bottle bridge bucket
  cabinet candle canal carriage cellar chapel chimney cliff clock cloak compass corridor cottage
  courtyard crate curtain desk doorway drawer engine envelope feather fence ferry field fountain
  garden gate glove hallway hammer harbour hearth hedge hill island journal kettle key kitchen
  ladder lantern ledger letter library lighthouse map market meadow mirror mountain needle notebook
  orchard parcel pebble piano pier pillow platform pocket portrait quarry railing ribbon river road
  roof rope saddle satchel scarf shadow shelf shutter signal staircase station stove street table
  teacup telescope thread ticket tower trunk tunnel umbrella valley village violin wagon wall
  wardrobe well wheel window workshop`);

export const ADJECTIVES = splitWords(`
  amber ancient battered bitter blue borrowed bright brittle broken careful cold copper cracked
  crooked crowded damp dark distant dusty empty faded familiar forgotten fragile frozen gentle
  gilded green grey heavy hidden hollow humble iron last little lonely lopsided mended narrow
  nearest old painted pale patient peculiar polished quiet ragged restless rusty scarlet second
  silent silver sleepy splendid steep stolen strange stubborn sunlit tangled tidy tiny uneven
  unlocked warm weathered wide wooden`);

export const VERBS = splitWords(`
  abandoned admired approached avoided borrowed carried caught checked chose circled cleaned
  considered counted covered crossed described discovered doubted dragged drew dropped examined
  faced fetched followed forgot found gathered guarded held hid ignored imagined inspected kept
  left lifted lost marked measured mended mentioned missed moved noticed offered opened painted
  passed pictured polished praised pulled pushed reached recognised remembered repaired rescued
  searched shook sketched sold studied tapped tested touched traced trusted visited watched weighed`);

export const ADVERBS = splitWords(`
  abruptly absently almost already barely briefly briskly calmly carefully cheerfully clumsily
  eagerly eventually finally fondly gently gladly gravely hastily idly kindly merely nearly
  nervously never once patiently politely proudly quickly quietly rarely reluctantly secretly
  sharply shyly slowly softly solemnly stiffly suddenly warily wearily`);

export const PREPOSITIONS = splitWords(`
  above across against along around behind below beneath beside beyond by from in inside near
  opposite outside past through toward under with within without`);

export const CONJUNCTIONS = splitWords(`
  after although and as because before but since so though until when while yet`);

export const SPEECH_VERBS = splitWords(`
  added admitted agreed announced answered called explained insisted murmured muttered observed
  protested replied said sighed warned whispered`);

export const FREEFORM_TAGS: readonly string[] = [
  'Alternate Universe',
  'Angst',
  'Banter',
  'Case Fic',
  'Enemies to Lovers',
  'Epistolary',
  'Fix-It',
  'Fluff',
  'Found Family',
  'Happy Ending',
  'Humor',
  'Hurt/Comfort',
  'Missing Scene',
  'Mutual Pining',
  'Post-Canon',
  'Road Trips',
  'Slow Burn',
  'Time Travel',
];
