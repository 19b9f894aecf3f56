const POINTER_EVENT_TYPES = ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const;

/**
 * Repeats the touches inside `frame` on the frame element. On a phone, a gesture recogniser sees
 * the touches on its child WebView; in a browser, they never leave the iframe.
 */
export function forwardTouches(frame: HTMLIFrameElement): void {
  // The pointers belong to the inner document, so the outer one cannot capture them.
  frame.setPointerCapture = frame.releasePointerCapture = () => undefined;

  function forwardEvent(event: PointerEvent) {
    const { type, pointerId, pointerType, isPrimary, button, buttons } = event;
    if (pointerType !== 'touch') return;
    const { left, top } = frame.getBoundingClientRect();
    const position = { clientX: event.clientX + left, clientY: event.clientY + top };
    const pointer = { pointerId, pointerType, isPrimary, button, buttons };
    frame.dispatchEvent(new PointerEvent(type, { ...pointer, ...position, bubbles: true }));
  }

  for (const type of POINTER_EVENT_TYPES) frame.contentWindow?.addEventListener(type, forwardEvent);
}
