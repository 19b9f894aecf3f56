html {
  background: var(--page);
  /* The app has already multiplied the font size by the system text scale. */
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  box-sizing: border-box;
}

.screen {
  height: 100%;
}

.sheet {
  position: fixed;
  inset: 0;
  background: var(--page);
}

.text-area {
  position: absolute;
  inset: var(--inset-top) 0 var(--inset-bottom);
  padding: 0 var(--inset-right) 0 var(--inset-left);
  outline: none;
}

.flow {
  position: relative;
  max-width: 36em;
  margin: 0 auto;
}

.segment {
  display: flow-root;
  width: 100%;
}

[data-mode='paged'] .screen,
[data-mode='paged'] .table-scroller {
  touch-action: none;
}

/* Unlike `overflow: hidden`, a clip path leaves nothing for a dragged selection to scroll. */
[data-mode='paged'] .flow {
  clip-path: inset(0 -1em);
}

[data-mode='paged'] .segment {
  position: absolute;
  top: 1000vh;
}

[data-mode='scroll'] :is(.screen, .text-area, .table-scroller) {
  touch-action: pan-x pan-y;
}

[data-mode='scroll'] .text-area {
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  /* The scroll range covers only the mounted segments, so a scrollbar would mislead. */
  scrollbar-width: none;
}

.text-area::-webkit-scrollbar {
  display: none;
}

[data-mode='scroll'] .section-end:not(.story-end)::after {
  content: '';
  display: block;
  margin: 2.4em 0 1.6em;
  border-top: 1px solid var(--border);
}

/* Room to scroll any line to the top before the next segment has loaded. */
[data-mode='scroll'] .flow {
  padding-bottom: 1em;
}

[data-mode='scroll'] .segment:last-child:not(.story-end) {
  margin-bottom: 100vh;
}
