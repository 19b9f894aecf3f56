import type { StoryMetadata } from '@tuckleaf/domain';
import { buildWorkUrl } from '@tuckleaf/domain/archive';

import { escapeText } from '../src/text/markup-writer';
import type { ChapterSource } from './generate-prose';
import type { Page } from './package-files';

type UnnamedPage = Omit<Page, 'path'>;

const ARCHIVE_URL = 'https://archiveofourown.org';

function formatLink(directory: string, name: string): string {
  return `<a href="${ARCHIVE_URL}/${directory}/${encodeURIComponent(name)}">${escapeText(name)}</a>`;
}

function formatRow(label: string, value: string): string {
  return value === ''
    ? ''
    : `<dt class="calibre3">${label}:</dt>\n<dd class="calibre4">${value}</dd>\n`;
}

function formatTags(names: readonly string[], label: string, pluralLabel = `${label}s`): string {
  const links = names.filter(Boolean).map((name) => formatLink('tags', name));
  return formatRow(links.length > 1 ? pluralLabel : label, links.join(', '));
}

function formatStats(metadata: StoryMetadata): string {
  const { publishedAt, updatedAt, isComplete, words, chaptersPublished, chaptersTotal } = metadata;
  return [
    publishedAt && `Published: ${publishedAt}`,
    updatedAt &&
      updatedAt !== publishedAt &&
      `${isComplete ? 'Completed' : 'Updated'}: ${updatedAt}`,
    `Words: ${words.toLocaleString('en-US')}`,
    `Chapters: ${chaptersPublished.toLocaleString('en-US')}/${chaptersTotal?.toLocaleString('en-US') ?? '?'}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function formatNotes(label: string, html: string | undefined): string {
  return html
    ? `<p class="calibre7">${label}</p>\n<blockquote class="userstuff">${html}</blockquote>`
    : '';
}

function createPreface(metadata: StoryMetadata): UnnamedPage[] {
  const title = escapeText(metadata.title);
  const workUrl =
    metadata.sourceWorkId === null ? ARCHIVE_URL : buildWorkUrl(metadata.sourceWorkId);
  const series = metadata.series.map(
    ({ name, part }) => `Part ${part ?? ''} of ${formatLink('series', name)}`,
  );
  const rows = [
    formatTags([metadata.rating], 'Rating'),
    formatTags(metadata.warnings, 'Archive Warning'),
    formatTags(metadata.categories, 'Category', 'Categories'),
    formatTags(metadata.fandoms, 'Fandom'),
    formatTags(metadata.relationships, 'Relationship'),
    formatTags(metadata.characters, 'Character'),
    formatTags(metadata.freeformTags, 'Additional Tags', 'Additional Tags'),
    formatRow('Language', escapeText(metadata.language)),
    formatRow('Series', series.join(', ')),
    formatRow('Stats', formatStats(metadata)),
  ];
  const summary = escapeText(metadata.summary).replace(/.+/g, '<p class="calibre7">$&</p>');

  const tagsBody = `<div id="preface" class="calibre1">
<h2 class="toc-heading">Preface</h2>
<p class="message"><b class="calibre2">${title}</b><br class="calibre1"/>
Posted originally on the <a href="${ARCHIVE_URL}/">Archive of Our Own</a> at <a href="${workUrl}">${workUrl}</a>.</p>
<div class="calibre1"><dl class="tags">\n${rows.join('')}</dl></div></div>`;
  const titleBody = `<div id="preface" class="calibre1"><div class="calibre1">
<h1 class="calibre6">${title}</h1>
<div class="byline">by ${metadata.authors.map((name) => formatLink('users', name)).join(', ')}</div>
${formatNotes('Summary', summary)}</div></div>
<div class="userstuff1" id="chapters"><div class="calibre1"></div></div>`;
  return [{ label: 'Preface', body: tagsBody }, { body: titleBody }];
}

function createChapter(chapter: ChapterSource, chapterNumber: number): UnnamedPage {
  const label = `Chapter ${chapterNumber}${chapter.title ? `: ${chapter.title}` : ''}`;
  const endNotes = formatNotes('Chapter End Notes', chapter.endNotes);
  const body = `<div class="userstuff1" id="chapters">
<div class="calibre1"><h2 class="heading" id="calibre_toc_${chapterNumber + 2}">${escapeText(label)}</h2>
${formatNotes('Chapter Notes', chapter.notes)}</div>
<div class="userstuff2">\n${chapter.html}\n</div>
${endNotes && `<div class="calibre1" id="endnotes${chapterNumber}">${endNotes}</div>`}</div>`;
  return { label, body };
}

function createOneShot(title: string, html: string): UnnamedPage {
  const body = `<div class="userstuff1" id="chapters"><h2 class="toc-heading">${escapeText(title)}</h2>
<div class="userstuff2">\n${html}\n</div></div>`;
  return { label: title, body };
}

const AFTERWORD: UnnamedPage = {
  label: 'Afterword',
  body: `<div id="afterword" class="calibre1"><h2 class="toc-heading">Afterword</h2>
<p class="message">Comments are welcome on the <a href="${ARCHIVE_URL}/">archive</a>.</p></div>`,
};

/** Returns the spine of a download from the archive. */
export function createArchivePages(
  metadata: StoryMetadata,
  chapters: readonly ChapterSource[],
): Page[] {
  const isOneShot = chapters.length === 1 && metadata.chaptersTotal === 1;
  const chapterPages = chapters.map((chapter, index) =>
    isOneShot ? createOneShot(metadata.title, chapter.html) : createChapter(chapter, index + 1),
  );
  return [...createPreface(metadata), ...chapterPages, AFTERWORD].map((page, index) => ({
    ...page,
    path: `Work_split_${String(index).padStart(3, '0')}.xhtml`,
  }));
}
