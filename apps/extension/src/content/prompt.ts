import { createElement, createMark, isolateElement } from './isolated-elements';

const HOST_TAG_NAME = 'tuckleaf-prompt';

interface PromptOptions {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function hidePrompt(): void {
  document.querySelector(HOST_TAG_NAME)?.remove();
}

/** Shows a message with one action in a corner of the page, in place of the previous one. */
export function showPrompt({ message, actionLabel, onAction }: PromptOptions): void {
  const actionButton = createElement('button', 'action', actionLabel);
  actionButton.addEventListener('click', () => {
    hidePrompt();
    onAction();
  });
  const dismissButton = createElement('button', 'dismiss', 'Dismiss');
  dismissButton.addEventListener('click', hidePrompt);
  const prompt = createElement('div', 'prompt', createMark(), message, actionButton, dismissButton);
  prompt.role = 'status';

  hidePrompt();
  // First in the document, so that the keyboard reaches it before the page's links.
  document.body.prepend(isolateElement(HOST_TAG_NAME, prompt));
}
