import {readFileSync} from 'node:fs';
import {getWebPagePath, WEB_PAGE_NAMES, type WebPageName} from '@viewing-notes/domain/api/web-pages';
import {LANGUAGES, type Language} from '@viewing-notes/domain/language';
import escapeHtml from 'escape-html';
import without from 'lodash/without.js';
import type {Dependencies} from '../../dependencies.ts';
import {ENGLISH_CONTENT} from './content-en.ts';
import {TRADITIONAL_CHINESE_CONTENT} from './content-zh-tw.ts';
import type {PageLink, PageSection, SiteContent} from './page-content.ts';

const CONTENT_BY_LANGUAGE: Record<Language, SiteContent> = {'zh-TW': TRADITIONAL_CHINESE_CONTENT, en: ENGLISH_CONTENT};
const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

export function renderPage(pageName: WebPageName, language: Language, operator: Dependencies['operator']): string {
  const {appName, contactHeading, operatorLabel, pages} = CONTENT_BY_LANGUAGE[language];
  const {title, introduction, sections} = pages[pageName];
  const documentTitle = `${title} | ${appName}`;
  const languageLinks = without(LANGUAGES, language).map((otherLanguage) => ({
    text: CONTENT_BY_LANGUAGE[otherLanguage].languageName,
    url: getWebPagePath(pageName, otherLanguage),
  }));
  const pageLinks = without(WEB_PAGE_NAMES, pageName).map((otherPageName) => ({
    text: pages[otherPageName].title,
    url: getWebPagePath(otherPageName, language),
  }));
  const mailLink = {text: operator.email, url: `mailto:${operator.email}?subject=${encodeURIComponent(documentTitle)}`};

  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(documentTitle)}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><span>${escapeHtml(appName)}</span>${languageLinks.map(renderLink).join('')}</header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${renderParagraph(introduction)}
      ${sections.map(renderSection).join('')}
      <section class="contact">
        <h2>${escapeHtml(contactHeading)}</h2>
        ${renderParagraph(operatorLabel + operator.name)}
        ${renderLink(mailLink)}
      </section>
    </main>
    <nav>${pageLinks.map(renderLink).join('')}</nav>
  </body>
</html>`;
}

function renderSection({heading, paragraphs = [], steps, items}: PageSection): string {
  return `<section>
    <h2>${escapeHtml(heading)}</h2>
    ${paragraphs.map(renderParagraph).join('')}
    ${steps ? `<ol>${steps.map(renderListItem).join('')}</ol>` : ''}
    ${items ? `<ul>${items.map(renderListItem).join('')}</ul>` : ''}
  </section>`;
}

function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

function renderListItem(item: string | PageLink): string {
  return `<li>${typeof item === 'string' ? escapeHtml(item) : renderLink(item)}</li>`;
}

function renderLink({text, url}: PageLink): string {
  return `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}
