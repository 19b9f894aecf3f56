import { getButtonClassName } from '@tuckleaf/web-ui';
import { SearchX } from 'lucide-react';
import { Link } from 'react-router';

import { EmptyState } from '../components/EmptyState';
import { PATHS } from '../paths';

export function NotFoundPage({
  title = 'Page not found',
  message = 'Nothing is at this address.',
}) {
  return (
    <EmptyState isPage icon={SearchX} title={title} message={message}>
      <Link to={PATHS.library} className={getButtonClassName()}>
        Go to your library
      </Link>
    </EmptyState>
  );
}
