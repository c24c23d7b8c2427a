/** No part of the app waits longer for an answer. */
const DEADLINE_MS = 30_000;

/**
 * Firebase cannot cancel a request, and a phone runs only a few per host. So
 * those that a silent network never answers would block all that follow.
 */
export function abortUnansweredRequests(): void {
  const send = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    // These bring a signal of their own.
    if (typeof url !== 'string' || options?.signal) return send(url, options);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DEADLINE_MS);
    return send(url, {...options, signal: controller.signal}).finally(() =>
      clearTimeout(timer),
    );
  };
}
