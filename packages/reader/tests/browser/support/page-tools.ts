/** Runs inside the page, and defines `window.tools`. It shares no code with the reader. */
export function installPageTools() {
  const range = document.createRange();

  function listTextNodes(root: Element) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const nodes: Text[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode as Text);
    return nodes;
  }

  function listSectionTextNodes(root: Element) {
    return listTextNodes(root).filter(
      (node) => !node.parentElement.closest('[data-heading], [data-notes]'),
    );
  }

  function measureText(node: Text, start: number, end: number) {
    range.setStart(node, start);
    range.setEnd(node, end);
    return range.getBoundingClientRect();
  }

  /** Returns the section text whose glyphs are centered inside the unclipped area. */
  function getVisibleText() {
    const isPaged = document.documentElement.dataset.mode === 'paged';
    const area = document.querySelector(isPaged ? '.flow' : '.text-area').getBoundingClientRect();
    const intersectsArea = (rect: DOMRect) => rect.bottom > area.top && rect.top < area.bottom;
    const isCentered = ({ y, height }: DOMRect) =>
      y + height / 2 > area.top && y + height / 2 < area.bottom;

    return [...document.querySelectorAll('main .segment')]
      .filter((segment) => intersectsArea(segment.getBoundingClientRect()))
      .flatMap(listSectionTextNodes)
      .map((node) => {
        const rect = measureText(node, 0, node.length);
        if (!intersectsArea(rect)) return '';
        if (rect.top >= area.top && rect.bottom <= area.bottom) return node.data;
        return node.data.replace(/[a-z]{1,4}|\S/giu, (part, index) =>
          isCentered(measureText(node, index, index + part.length)) ? part : '',
        );
      })
      .join('')
      .trim();
  }

  function sendCommand(command) {
    window.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(command) }));
  }

  function turnPage(direction: string) {
    const location = waitForLocation('turn');
    sendCommand({ type: 'turnPage', direction });
    return location;
  }

  /** Commands run in order, so every earlier one has finished when this resolves. */
  async function markRange(range, expectedText: string) {
    for (const [markedRange, text] of [
      [null, ''],
      [range, expectedText],
    ]) {
      sendCommand({ type: 'setTransientMark', range: markedRange });
      while (readMarkedText() !== text) await new Promise((resolve) => setTimeout(resolve));
    }
  }

  function readMarkedText() {
    const marks = document.querySelectorAll('main [data-transient]');
    return Array.from(marks, (mark) => mark.textContent).join('');
  }

  /** Turns pages from `location` until the end of section `finalSectionIndex` in `direction`. */
  async function readPages(location, direction: string, finalSectionIndex: number) {
    const pages = [];
    for (;;) {
      const [flow, area] = ['.flow', '.text-area'].map((name) => document.querySelector(name));
      const fillRatio = flow.clientHeight / area.clientHeight;
      pages.push({ location, text: getVisibleText(), fillRatio });
      const { position, page } = location;
      const finalNumber = direction === 'forward' ? page.count : 1;
      if (position.sectionIndex === finalSectionIndex && page.number === finalNumber) return pages;
      location = await turnPage(direction);
    }
  }

  /** Selects from the start of `firstText` to the end of `lastText`; each is within a text node. */
  function selectText(firstText: string, lastText: string) {
    const nodes = listTextNodes(document.querySelector('main'));
    const [first, last] = [firstText, lastText].map((text) =>
      nodes.find((node) => node.data.includes(text)),
    );
    const endOffset = last.data.indexOf(lastText) + lastText.length;
    getSelection().setBaseAndExtent(first, first.data.indexOf(firstText), last, endOffset);
  }

  /** The text of every segment that has been mounted. */
  const segmentTexts = new Set<string>();
  new MutationObserver((mutations) => {
    for (const node of mutations.flatMap((mutation) => [...mutation.addedNodes])) {
      if (!(node instanceof Element) || !node.matches('.segment')) continue;
      segmentTexts.add(
        listSectionTextNodes(node)
          .map(({ data }) => data)
          .join(''),
      );
    }
  }).observe(document, { childList: true, subtree: true });

  Object.assign(window, {
    tools: {
      getVisibleText,
      sendCommand,
      turnPage,
      markRange,
      readPages,
      selectText,
      segmentTexts,
    },
  });
}
