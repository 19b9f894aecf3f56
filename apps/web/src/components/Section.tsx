import { useId, type ReactNode } from 'react';

export function Section({
  title,
  level = 2,
  children,
}: {
  title: string;
  level?: 2 | 3;
  children: ReactNode;
}) {
  const headingId = useId();
  const Heading = `h${level}` as const;
  return (
    <div role="group" aria-labelledby={headingId} className="stack">
      <Heading id={headingId} className="text-caption">
        {title}
      </Heading>
      {children}
    </div>
  );
}
