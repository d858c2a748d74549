import {getWebPagePath, type WebPageName} from '@viewing-notes/domain/api/web-pages';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {usePlatform} from '../../platform/platform-context.ts';

/** Returns a function that opens a URL in another app, with a toast when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation('errors');
  const {links, toasts} = usePlatform();
  return (url) => {
    links.openUrl(url).catch(() => toasts.showToast(t('linkFailed'), 'error'));
  };
}

export function useOpenWebPage(): (pageName: WebPageName) => void {
  const {apiBaseUrl} = usePlatform();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (pageName) => openUrl(apiBaseUrl + getWebPagePath(pageName, language));
}
