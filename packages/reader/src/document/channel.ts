import type { ReaderCommand, SegmentData } from '../commands';
import type { ReaderEvent, SegmentQuery } from '../events';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postEvent(event: ReaderEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function reportFailure(error: unknown): void {
  postEvent({ type: 'failed', message: String(error) });
}

/** Runs a prefetch. Its failure recurs, and is reported, when the user reaches that content. */
export function runInBackground(task: () => Promise<unknown>): void {
  task().catch(() => null);
}

function createRequestTable<Reply>() {
  const resolvers = new Map<number, (reply: Reply) => void>();
  let nextRequestId = 0;
  return {
    request: (createEvent: (requestId: number) => ReaderEvent) =>
      new Promise<Reply>((resolve) => {
        resolvers.set(nextRequestId, resolve);
        postEvent(createEvent(nextRequestId++));
      }),
    resolve(requestId: number, reply: Reply) {
      resolvers.get(requestId)?.(reply);
      resolvers.delete(requestId);
    },
  };
}

const segmentRequests = createRequestTable<SegmentData | null>();
const imageRequests = createRequestTable<string | null>();

export async function requestSegment(query: SegmentQuery): Promise<SegmentData> {
  const segment = await segmentRequests.request((requestId) => ({
    type: 'segmentRequested',
    requestId,
    query,
  }));
  if (!segment) throw new Error(`The app could not load section ${query.sectionIndex}.`);
  return segment;
}

export function requestImageUri(path: string): Promise<string | null> {
  return imageRequests.request((requestId) => ({ type: 'imageRequested', requestId, path }));
}

type Instruction = Exclude<ReaderCommand, { requestId: number }>;

/** The app and the document are built together, so the fields of a command are not validated. */
function parseCommand(message: string): ReaderCommand | null {
  try {
    return JSON.parse(message) as ReaderCommand | null;
  } catch {
    return null;
  }
}

/** Resolves pending requests with the app's replies, and passes every other command on. */
export function listenToApp(handleInstruction: (instruction: Instruction) => void): void {
  function handleMessage(event: MessageEvent<string>) {
    const command = parseCommand(event.data);
    if (!command) return;
    switch (command.type) {
      case 'provideSegment':
        return segmentRequests.resolve(command.requestId, command.segment);
      case 'provideImage':
        return imageRequests.resolve(command.requestId, command.uri);
      default:
        return handleInstruction(command);
    }
  }
  // react-native-webview dispatches on `window` on iOS, but on `document`, without bubbling, on
  // Android. A capturing listener on `window` receives both.
  window.addEventListener('message', handleMessage, { capture: true });
}
