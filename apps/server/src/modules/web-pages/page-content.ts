import type {WebPageName} from '@viewing-notes/domain/api/web-pages';

export interface PageLink {
  text: string;
  url: string;
}

export interface PageSection {
  heading: string;
  paragraphs?: string[];
  /** A numbered list. */
  steps?: string[];
  /** A bulleted list. */
  items?: (string | PageLink)[];
}

export interface PageContent {
  title: string;
  introduction: string;
  sections: PageSection[];
}

/** All text of one language. Every string is plain text, which the renderer escapes. */
export interface SiteContent {
  appName: string;
  languageName: string;
  contactHeading: string;
  operatorLabel: string;
  pages: Record<WebPageName, PageContent>;
}
