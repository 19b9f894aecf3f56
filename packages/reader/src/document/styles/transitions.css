.sheet-copy,
.curl-shadow,
.curl-flap {
  pointer-events: none;
  user-select: none;
}

/* Beneath the live sheet, where no hit test for a selection can reach it. */
.prepared {
  z-index: -1;
  opacity: 0;
}

.prepared,
.fading {
  will-change: opacity;
}

.curl-front {
  z-index: 2;
  will-change: transform;
}

.curl-flap {
  position: fixed;
  inset: 0;
  z-index: 3;
}

.curl-back {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: var(--page);
  box-shadow:
    0 0 0 1px var(--border),
    0 0 22px rgb(0 0 0 / 30%);
  transform-origin: 0 0;
  will-change: transform;
}

/* The text of the other side shows faintly through the paper. */
.curl-back > .sheet {
  opacity: 0.14;
}

/* Two strips that start at the fold: one rounds the back of the page, one darkens the next page. */
.curl-shading,
.curl-shadow {
  position: fixed;
  top: -120vh;
  left: 0;
  height: 240vh;
  transform-origin: 0 50%;
  will-change: transform;
}

.curl-shading {
  width: 90px;
  background: linear-gradient(
    to right,
    rgb(0 0 0 / 20%),
    rgb(0 0 0 / 4%) 14%,
    rgb(255 255 255 / 12%) 36%,
    rgb(255 255 255 / 0%)
  );
}

.curl-shadow {
  z-index: 1;
  width: 56px;
  background: linear-gradient(to right, rgb(0 0 0 / 36%), rgb(0 0 0 / 10%) 40%, rgb(0 0 0 / 0%));
}
