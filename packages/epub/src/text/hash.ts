const SLICE_LENGTH = 32_768;
const OFFSET_BASIS = 0x811c9dc5;
const MULTIPLIER = 0x9e3779b1;

const encoder = new TextEncoder();

/**
 * A hash that detects an edit of a text. It is not cryptographic. It consumes four bytes in each
 * step, which makes it several times faster than a CRC without a JIT compiler. Hashes are stored,
 * so the algorithm must not change.
 */
export class TextHasher {
  private offset = 0;
  private state = OFFSET_BASIS;

  constructor(private readonly text: string) {}

  /** Consumes the next slice of the text. Returns `false` when none is left. */
  consumeSlice(): boolean {
    if (this.offset >= this.text.length) return false;
    // Slices overlap by one code unit, so that a surrogate pair at a boundary is encoded whole.
    const bytes = encoder.encode(this.text.slice(this.offset, this.offset + SLICE_LENGTH + 1));
    const wordCount = Math.ceil(bytes.length / 4);
    const words = new Int32Array(wordCount);
    new Uint8Array(words.buffer).set(bytes);

    const { imul } = Math;
    let { state } = this;
    for (let index = 0; index < wordCount; index += 1) {
      state = imul(state ^ (state >>> 15) ^ (words[index] ?? 0), MULTIPLIER);
    }
    this.state = state;
    this.offset += SLICE_LENGTH;
    return true;
  }

  /** Consumes the rest of the text and returns its hash. */
  getDigest(): string {
    while (this.consumeSlice());
    return `${this.text.length.toString(16)}-${(this.state >>> 0).toString(16)}`;
  }
}
