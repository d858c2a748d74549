import type {Language} from '../language.ts';

/** HTML pages that the server serves without a session. */
export const WEB_PAGE_NAMES = ['terms', 'privacy', 'support', 'delete-account'] as const;
export type WebPageName = (typeof WEB_PAGE_NAMES)[number];

/** The return URL path of Sign in with Apple on Android. */
export const APPLE_RETURN_PATH = '/v1/auth/apple/return';

export function getWebPagePath(pageName: WebPageName, language: Language): string {
  return `/${pageName}?language=${language}`;
}
