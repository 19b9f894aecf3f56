import { ApiError, type ApiErrorCode, type ErrorReply } from '@tuckleaf/api-client';

import type { ReplyTo } from './replies';
import type { ContentRequest, PopupRequest } from './requests';
import type { TabRequest } from './tab-requests';

/** A message is JSON, so an error crosses as its fields. */
type Envelope =
  | { type: 'success'; value: unknown }
  | { type: 'failure'; message: string; code?: ApiErrorCode; reply?: ApiError['reply'] };

function wrapError(error: unknown): Envelope {
  if (!(error instanceof ApiError)) return { type: 'failure', message: String(error) };
  return { type: 'failure', message: error.message, code: error.code, reply: error.reply };
}

function unwrapEnvelope(envelope: Envelope): unknown {
  if (envelope.type === 'success') return envelope.value;
  const { code, message, reply } = envelope;
  throw code ? new ApiError(code, message, { reply: reply as ErrorReply }) : new Error(message);
}

export async function sendToBackground<Request extends ContentRequest | PopupRequest>(
  request: Request,
): Promise<ReplyTo<Request>> {
  return unwrapEnvelope(await chrome.runtime.sendMessage(request)) as ReplyTo<Request>;
}

export async function sendToTab<Request extends TabRequest>(
  tabId: number,
  request: Request,
): Promise<ReplyTo<Request>> {
  // Frame 0 is the displayed page. A prerendered page in the same tab has another id.
  return unwrapEnvelope(
    await chrome.tabs.sendMessage(tabId, request, { frameId: 0 }),
  ) as ReplyTo<Request>;
}

export function listenForRequests(
  handleRequest: (message: unknown, sender: chrome.runtime.MessageSender) => Promise<unknown>,
): void {
  chrome.runtime.onMessage.addListener((message, sender, sendReply: (reply: Envelope) => void) => {
    handleRequest(message, sender).then(
      (value) => sendReply({ type: 'success', value }),
      (error: unknown) => sendReply(wrapError(error)),
    );
    // Keeps the channel open for the asynchronous reply.
    return true;
  });
}
