import type { ContentRequest, PopupRequest } from '../messages/requests';
import { getOverview, requestCode, signOut, verifyCode } from './account';
import type { BackgroundContext } from './context';
import { updateSettings } from './database';
import { loadWorkEntry, updateWorkEntry } from './library';
import { createPageService } from './page-service';
import { trackWork } from './reading-edits';
import { setRating, setStatus } from './story-edits';
import { toWorkState } from './story-entry';
import { createSynchronizer } from './sync';

/** A page waits this long for other devices' changes, and then uses the stored library. */
const REFRESH_TIMEOUT_MS = 3_000;

/** The popup polls with the first two, which must not repeat a failed push every second. */
const REQUESTS_WITHOUT_EDITS = ['getOverview', 'getWorkState', 'refreshLibrary', 'synchronize'];

type RequestHandler = (request: ContentRequest | PopupRequest) => Promise<unknown>;

export function createRequestHandler(context: BackgroundContext): RequestHandler {
  const { database } = context;
  const pages = createPageService(database);
  const synchronizer = createSynchronizer(context);

  const routeRequest: RequestHandler = async (request) => {
    switch (request.type) {
      case 'refreshLibrary':
        return Promise.race([
          synchronizer.synchronize(),
          new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS)),
        ]);
      case 'openListing':
        return pages.openListing(request.works);
      case 'openWork':
        return pages.openWork(request.metadata);
      case 'recordReading':
        return pages.recordReading(request.metadata, request.report);
      case 'undoEndStatus':
        return updateWorkEntry(database, request.workId, (entry, account) =>
          setStatus(entry, account, 'Reading'),
        );

      case 'getOverview':
        return getOverview(context);
      case 'synchronize':
        return synchronizer.synchronize();
      case 'setServerUrl':
        return updateSettings(database, { serverUrl: request.serverUrl, pendingSignIn: undefined });
      case 'requestCode':
        return requestCode(context, request.email);
      case 'cancelSignIn':
        return updateSettings(database, { pendingSignIn: undefined });
      case 'verifyCode':
        return verifyCode(context, request.email, request.code);
      case 'signOut':
        return signOut(context);
      case 'setPaused':
        return updateSettings(database, { isPaused: request.isPaused });

      case 'getWorkState':
        return toWorkState(await loadWorkEntry(database, request.workId));
      case 'trackWork':
        return updateWorkEntry(database, request.metadata.sourceWorkId, (entry, account) =>
          trackWork(entry, account, request.metadata),
        );
      case 'stopTracking':
        return updateWorkEntry(database, request.workId, (entry) => {
          entry.stopReason = 'stopped';
        });
      case 'setStatus':
        return updateWorkEntry(database, request.workId, (entry, account) =>
          setStatus(entry, account, request.status),
        );
      case 'setRating':
        return updateWorkEntry(database, request.workId, (entry, account) =>
          setRating(entry, account, request.userRating),
        );
    }
  };

  return async (request) => {
    const reply = await routeRequest(request);
    // The edit is already in the outbox, so the reply need not wait for the server.
    if (!REQUESTS_WITHOUT_EDITS.includes(request.type)) void synchronizer.flushOutbox();
    return reply;
  };
}
