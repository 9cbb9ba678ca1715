/** Validates the API_BASE_URL setting and removes its trailing slashes. */
export function parseApiBaseUrl(value: string, { isRelease }: { isRelease: boolean }): string {
  const schemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!schemes.some(scheme => value.startsWith(scheme))) {
    throw new Error(`API_BASE_URL must start with ${schemes.join(' or ')}, but is "${value}"`);
  }
  return value.replace(/\/+$/, '');
}
