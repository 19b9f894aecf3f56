/** Final punctuation, such as `?!` or `. . .`, and the quotes and brackets that close after it. */
const TERMINATOR_PATTERN = /([.!?…。！？｡؟।]+(?: \.)*)((?:["'”’)\]」』）】*_~]|\s?»(?=\s|$))*)/g;
const FULL_WIDTH_TERMINATOR_PATTERN = /[。！？｡]/;
/** The particles that attach a Japanese quotation to its verb. */
const QUOTATIVE_PATTERN = /^(?:と|って)/;
const CJK_START_PATTERN = /^[\u3040-\u30ff\u3400-\u9fff「『]/;
const LOWER_CASE_START_PATTERN = /^[\s(—–-]*\p{Ll}/u;
const DIALOGUE_TAG_PATTERN =
  /^\s+(?:\p{Lu}\S*\s+){1,2}(?:said|says|asks|asked|called|cried|demanded|exclaimed|muttered|replied|shouted|snapped|whispered|yelled)\b/u;
const ABBREVIATION_PATTERN =
  /\b(?:Mrs?|Ms|Mx|Dr|Prof|St|Sra?|Jr|Lt|Sgt|Capt|Cpt|Cmdr|Col|Gen|Maj|Det|Rev|Mt|Mme|Mlle|vs|e\.g|i\.e)$/;
/** "I" is a word, and the "N" of "Y/N" follows no space. */
const INITIAL_PATTERN = /(?:^|[\s."“])[A-HJ-Z]$/;
/** The characters on each side of a terminator that decide whether it ends a sentence. */
const CONTEXT_LENGTH = 60;

interface Terminator {
  before: string;
  punctuation: string;
  closers: string;
  after: string;
}

function endsSentence({ before, punctuation, closers, after }: Terminator): boolean {
  const isQuoted = closers !== '';
  if (FULL_WIDTH_TERMINATOR_PATTERN.test(punctuation)) {
    return !(isQuoted && QUOTATIVE_PATTERN.test(after));
  }
  if (!/^\s/.test(after)) return /[!?]/.test(punctuation) && CJK_START_PATTERN.test(after);
  if (LOWER_CASE_START_PATTERN.test(after)) return false;
  if (punctuation === '.') {
    return isQuoted || !(ABBREVIATION_PATTERN.test(before) || INITIAL_PATTERN.test(before));
  }
  if (isQuoted) return !DIALOGUE_TAG_PATTERN.test(after);
  const isEllipsis = /^[.… ]+$/.test(punctuation);
  return !(isEllipsis && /^\s+I\b/.test(after));
}

/** Returns the offsets at which the sentences of `paragraph` end. The last one is its length. */
export function findSentenceBoundaries(paragraph: string): number[] {
  const boundaries: number[] = [];
  for (const match of paragraph.matchAll(TERMINATOR_PATTERN)) {
    const [terminator, punctuation = '', closers = ''] = match;
    const endOffset = match.index + terminator.length;
    const before = paragraph.slice(Math.max(match.index - CONTEXT_LENGTH, 0), match.index);
    const after = paragraph.slice(endOffset, endOffset + CONTEXT_LENGTH);
    if (after !== '' && endsSentence({ before, punctuation, closers, after })) {
      boundaries.push(endOffset);
    }
  }
  return [...boundaries, paragraph.length];
}
