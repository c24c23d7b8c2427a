export function deviceDetails(): Record<string, string> {
  return {browser: navigator.userAgent};
}
