@layer base, components;

@layer components {
  .cover {
    position: relative;
    flex: none;
    align-self: start;
    aspect-ratio: 1 / 1.45;
    overflow: hidden;
    container-type: inline-size;
    border-radius: var(--radius-cover);
  }

  .cover::before {
    content: '';
    position: absolute;
    right: -10cqw;
    bottom: -10cqw;
    width: 66cqw;
    height: 66cqw;
    border-radius: 0 85%;
    background: var(--color-cover-leaf);
    /* Cuts out the vein. */
    clip-path: polygon(0 0, 100% 0, 100% 97%, 24% 24%, 97% 100%, 0 100%);
    rotate: 16deg;
  }

  .cover::after {
    content: attr(data-title);
    position: absolute;
    inset: 9cqw 4cqw auto 9cqw;
    display: -webkit-box;
    overflow: hidden;
    color: var(--color-cover-text);
    font: 600 13cqw / 1.2 var(--font-display);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 5;
  }
}
