import type { Section, TextDirection } from '@tuckleaf/domain';

/** Names the markup around a section's text, which tells headings and notes from the text. */
export type TemplateName = 'archive' | 'fanficfare' | 'work-page' | 'titled' | 'generic';

/** A range of a document's source, in UTF-16 code units. Without offsets, all of it. */
export interface DocumentPart {
  path: string;
  startOffset?: number;
  endOffset?: number;
}

export interface SectionSource {
  kind: Section['kind'];
  /** The label in the table of contents; `''` if there is none. */
  label: string;
  template: TemplateName;
  parts: DocumentPart[];
}

export interface InternalLinkTarget {
  sectionIndex: number;
  segmentIndex: number;
  textOffset: number;
  /** The target's `data-anchor` value; `null` for the start of the section. */
  anchor: string | null;
}

export type LinkTarget =
  ({ kind: 'internal' } & InternalLinkTarget) | { kind: 'external'; url: string };

/** What import learns about a file's structure. It is JSON, and is stored with the version. */
export interface Outline {
  direction: TextDirection;
  /** A BCP 47 tag; `''` if the language is unknown. */
  languageTag: string;
  /** The zip entry of the cover image. */
  coverPath: string | null;
  sections: SectionSource[];
  /** The targets of internal links, by the link's section index and `data-href` value. */
  linkTargets: Record<string, InternalLinkTarget>;
}
