const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]\S*$/i;

export function isWebUrl(text: string): boolean {
  return WEB_URL_PATTERN.test(text);
}
