import { useEffect, useRef } from 'react';

/** Names the tab, and takes the focus if the navigation removed the element that had it. */
export function PageHeading({
  title,
  className = 'text-display',
}: {
  title: string;
  className?: string;
}) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    if (document.activeElement === document.body) {
      headingRef.current?.focus({ preventScroll: true });
    }
  }, []);

  return (
    <>
      <title>{`${title} · Tuckleaf`}</title>
      <h1 ref={headingRef} tabIndex={-1} dir="auto" className={className}>
        {title}
      </h1>
    </>
  );
}
