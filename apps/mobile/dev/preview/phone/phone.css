html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no layout width. */
* {
  scrollbar-width: none;
}

.directory-dialog {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  font:
    16px system-ui,
    sans-serif;
}

.directory-dialog h2 {
  margin: 0 0 12px;
  font-size: 18px;
}

.directory-dialog button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  font: inherit;
}

/* A phone keeps the layout of a covered screen, so its lists keep their scroll position. */
[aria-hidden='true'][style*='display: none'],
[hidden][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls `overflow: hidden` to reveal a control on a tab that is still sliding in. */
div:has(> [role='tablist']) {
  overflow: clip;
}
