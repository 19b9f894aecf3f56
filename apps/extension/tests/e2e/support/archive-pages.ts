/** Pages with the structure of the archive's, and invented content. */
import type { StoryMetadata } from '@tuckleaf/domain';
import { formatChapterCounts, formatNumber } from '@tuckleaf/domain/format';
import { generateMetadata } from '@tuckleaf/epub/dev/generate-metadata';
import { generateChapters } from '@tuckleaf/epub/dev/generate-prose';

const WORDS_PER_CHAPTER = 1_500;

const STYLES = `
  body { margin: 0; font: 14px/1.5 Verdana, sans-serif; color: #2a2a2a }
  #main { max-width: 48em; margin: auto; padding: 1em }
  .landmark { height: 0; margin: 0; overflow: hidden }
  dl.work.meta { display: flex; flex-wrap: wrap; border: 1px solid #ccc }
  li.blurb { margin: 1em 0; padding: 0 1em; border: 1px solid #ccc; list-style: none }
  #feedback { min-height: 150vh }`;

export interface Work {
  metadata: StoryMetadata;
  chapters: { title?: string; html: string; isDraft?: boolean }[];
}

export function createWork({
  seed = 1,
  chapterCount = 3,
  metadata = {},
  chapters = generateChapters({ seed, chapterCount, wordCount: chapterCount * WORDS_PER_CHAPTER }),
} = {}): Work {
  const chaptersPublished = chapters.filter((chapter) => !chapter.isDraft).length;
  const words = chaptersPublished * WORDS_PER_CHAPTER;
  return {
    chapters,
    metadata: { ...generateMetadata(seed), words, chaptersPublished, ...metadata },
  };
}

export function createOneShot(options = {}): Work {
  return createWork({
    chapterCount: 1,
    metadata: { chaptersTotal: 1, isComplete: true },
    ...options,
  });
}

/** Chapter ids are unrelated to the chapters' order. */
export const getChapterId = (index: number) => 9_000_000_900 - index * 7;
export const getWorkPath = ({ metadata }: Work) => `/works/${metadata.sourceWorkId}`;
export const getChapterPath = (work: Work, index: number) =>
  `${getWorkPath(work)}/chapters/${getChapterId(index)}`;

const escapeHtml = (text: string) =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export function renderPage(mainClass: string, content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>An invented page</title>
    <style>${STYLES}</style><div id="main" class="${mainClass} region" role="main">${content}</div>`;
}

function renderStats(metadata: StoryMetadata): string {
  const updateDate = `<dt>Updated:</dt><dd class="status">${metadata.updatedAt}</dd>`;
  return `<dl class="stats"><dt>Published:</dt><dd class="published">${metadata.publishedAt}</dd>
    ${metadata.chaptersPublished > 1 ? updateDate : ''}
    <dt>Words:</dt><dd class="words">${formatNumber(metadata.words)}</dd>
    <dt>Chapters:</dt><dd class="chapters">${formatChapterCounts(metadata)}</dd></dl>`;
}

function renderFields(metadata: StoryMetadata): string {
  const tagsByKind = {
    rating: [metadata.rating],
    warning: metadata.warnings,
    category: metadata.categories,
    fandom: metadata.fandoms,
    relationship: metadata.relationships,
    character: metadata.characters,
    freeform: metadata.freeformTags,
  };
  const tagFields = Object.entries(tagsByKind).map(([kind, names]) => {
    const items = names.map(
      (name) => `<li><a class="tag" href="/tags/1/works">${escapeHtml(name)}</a></li>`,
    );
    return `<dt>${kind}:</dt><dd class="${kind} tags"><ul class="commas">${items.join('')}</ul></dd>`;
  });
  const series = metadata.series.map(
    ({
      name,
      part,
    }) => `<span class="series"><a class="previous" href="/works/7999999999">Previous Work</a>
      <span class="position">Part ${part} of <a href="/series/5">${escapeHtml(name)}</a></span></span>`,
  );
  return `<div class="wrapper"><dl class="work meta group">${tagFields.join('')}
    <dt>Language:</dt><dd class="language" lang="en">\n${metadata.language}\n</dd>
    ${series.length > 0 ? `<dt>Series:</dt><dd class="series">${series.join(', ')}</dd>` : ''}
    <dt>Stats:</dt><dd class="stats">${renderStats(metadata)}</dd></dl></div>`;
}

function renderByline({ authors }: StoryMetadata): string {
  return authors
    .map((name) => `<a rel="author" href="/users/1">${escapeHtml(name)}</a>`)
    .join(', ');
}

function renderWork({ metadata }: Work, hasSummary: boolean, chaptersHtml: string): string {
  const paragraphs = metadata.summary.split('\n').map((line) => `<p>${escapeHtml(line)}</p>`);
  const summary = `<div class="summary module"><h3 class="heading">Summary:</h3>
    <blockquote class="userstuff">${paragraphs.join('')}</blockquote></div>`;
  return `${renderFields(metadata)}
    <div id="workskin">
      <div class="preface group">
        <h2 class="title heading">\n  ${escapeHtml(metadata.title)}\n</h2>
        <h3 class="byline heading">\n  ${renderByline(metadata)}\n</h3>
        ${hasSummary ? summary : ''}
      </div>
      <div id="chapters" role="article">${chaptersHtml}</div>
    </div>
    <div id="feedback"><blockquote class="userstuff"><p>An invented comment.</p></blockquote></div>`;
}

function renderChapter(work: Work, index: number): string {
  const { title, html, isDraft } = work.chapters[index];
  return `<div class="chapter${isDraft ? ' draft' : ''}" id="chapter-${index + 1}">
    <div class="chapter preface group">
      <h3 class="title"><a href="${getChapterPath(work, index)}">Chapter ${index + 1}</a>${title ? `: ${title}` : ''}</h3>
      <div id="summary" class="summary module"><blockquote class="userstuff"><p>The chapter's own summary.</p></blockquote></div>
    </div>
    <div class="userstuff module" role="article">
      <h3 class="landmark heading" id="work">Chapter Text</h3>
      ${html.replaceAll('</p><', '</p>\n\n<')}
    </div>
    <div class="chapter preface group"><div class="end notes module" id="chapter_${index + 1}_endnotes">
      <blockquote class="userstuff"><p>The chapter's end notes.</p></blockquote>
    </div></div>
  </div>`;
}

/** Only a work's creator sees its drafts, but they take up a chapter number for everyone. */
function listVisibleIndexes({ chapters }: Work, isCreator: boolean): number[] {
  return [...chapters.keys()].filter((index) => isCreator || !chapters[index].isDraft);
}

export function renderChapterPage(work: Work, index: number, { isCreator = false } = {}): string {
  const options = listVisibleIndexes(work, isCreator).map(
    (optionIndex) =>
      `<option value="${getChapterId(optionIndex)}"${optionIndex === index ? ' selected="selected"' : ''}>${optionIndex + 1}.</option>`,
  );
  const menu = `<ul class="work navigation actions"><li class="chapter">
    <select id="selected_id" aria-label="Chapter">${options.join('')}</select></li></ul>`;
  return renderPage(
    'chapters-show',
    (options.length > 1 ? menu : '') + renderWork(work, index === 0, renderChapter(work, index)),
  );
}

export function renderEntireWorkPage(work: Work, { isCreator = false } = {}): string {
  const chapters = listVisibleIndexes(work, isCreator).map((index) => renderChapter(work, index));
  return renderPage('works-show', renderWork(work, true, chapters.join('')));
}

export function renderOneShotPage(work: Work): string {
  const text = `<h3 class="landmark heading" id="work">Work Text:</h3><div class="userstuff">${work.chapters[0].html}</div>`;
  return renderPage('works-show', renderWork(work, true, text));
}

export function renderBlurb(
  work: Work,
  className = `work blurb group work-${work.metadata.sourceWorkId} user-1`,
): string {
  const { metadata } = work;
  const stats = renderStats(metadata).replace(
    /"chapters">([\d,]+)/,
    '"chapters"><a href="/chapters/1">$1</a>',
  );
  return `<li class="${className}"><div class="header module"><h4 class="heading">
    <a href="${getWorkPath(work)}">${escapeHtml(metadata.title)}</a> by ${renderByline(metadata)}</h4></div>
    <blockquote class="userstuff summary">${escapeHtml(metadata.summary)}</blockquote>${stats}</li>`;
}

export function renderListingPage(...blurbs: string[]): string {
  return renderPage('works-index', `<ol class="work index group">${blurbs.join('')}</ol>`);
}
