interface PageVisibility extends EventTarget {
  hidden: boolean;
  /** Only Chrome has it. The archive asks it to prerender the next chapter. */
  prerendering?: boolean;
}

/** Resolves once the user has opened `page` and can see it. */
export function waitUntilVisible(page: PageVisibility): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfVisible = () => {
      if (!page.prerendering && !page.hidden) resolve();
    };
    page.addEventListener('prerenderingchange', resolveIfVisible);
    page.addEventListener('visibilitychange', resolveIfVisible);
    resolveIfVisible();
  });
}
