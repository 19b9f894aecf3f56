import { classifyNonWorkPage } from '../archive/page-kind';
import { readWorkMetadata } from '../archive/work-metadata';
import type { PageDescription } from '../messages/replies';
import { tabRequestSchema } from '../messages/tab-requests';
import { listenForRequests } from '../messages/transport';
import { labelListing } from './listing-labels';
import { waitUntilVisible } from './visibility';
import { startWorkPage } from './work-page';

async function startContentScript(): Promise<void> {
  await waitUntilVisible(document);

  const metadata = readWorkMetadata(document);
  if (metadata) {
    const handleRequest = startWorkPage(metadata);
    listenForRequests(async (message) => handleRequest(tabRequestSchema.parse(message)));
    return;
  }

  const description: PageDescription = { kind: classifyNonWorkPage(document) };
  listenForRequests(() => Promise.resolve(description));
  await labelListing();
}

void startContentScript();
