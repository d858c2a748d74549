import type {DealType} from '../notes/note-enums.ts';

const RENT_WORD_PATTERN =
  /出租|招租|租屋|月租|租金|房租|押金|租期|租補|[直短分轉首]租|整層住家|獨立套房|雅房|開伙|養寵|房東|含水|含管|\brent/g;
const SALE_WORD_PATTERN =
  /出售|[售總開]價|[自急銷]售|買[屋房賣]|中古屋|萬 ?\/ ?坪|單價|權狀|建坪|主建|公設|地坪|自備|房貸|首購|收租|投報|\b(?:sale|buy)/g;
// Offers have similar words: 搜尋房屋 is a search box, and 誠徵租客 asks for a tenant.
const REQUEST_PATTERN =
  /(?<![要需請])求租|(?<![搜代])[徵尋](?:租|屋|套?房)(?!客)|求購|^【?租屋需求|^(?:誠徵|想租|急找) ?.{1,3}區/m;
// A tag that starts a line, as in 【求租】大安區 and [徵/新北/板橋], or a sentence addressed to landlords.
const CERTAIN_REQUEST_PATTERN = /^[[【#] ?(?:求租|徵\/)(?!.{0,20}出租)|歡迎(?:各位)?房東們?(?:私訊|聯[絡繫])/m;
const SEARCH_INTENT_PATTERN = /預算[^\d\n]{0,6}\d|我們?想.{0,14}找/;
const OFFER_PATTERN = /出租|招租|出售|售價|總價|中古屋|\d ?[f樓] ?\/ ?共? ?\d/;
// A group's name lists what its members post, as in 雙北租屋 房東自租 求租.
const GROUP_NAME_PATTERN = /(?:租屋|[出招自]租)[^\n]{0,10}求租|求租[ /、|&]{0,3}(?:租屋(?![需條補])|[出招]租)/g;

/** Returns the deal type for which the ad uses more distinct words. */
export function inferDealType(adText: string): DealType | null {
  const rentWordCount = new Set(adText.match(RENT_WORD_PATTERN)).size;
  const saleWordCount = new Set(adText.match(SALE_WORD_PATTERN)).size;
  if (rentWordCount === saleWordCount) {
    return null;
  }
  return rentWordCount > saleWordCount ? 'rent' : 'buy';
}

/** Tells whether the text asks for a home. A group's name or a site's menu can mention 求租 beside a real offer. */
export function isHomeRequest(adText: string, hasPrice: boolean): boolean {
  if (CERTAIN_REQUEST_PATTERN.test(adText)) {
    return true;
  }
  if (hasPrice) {
    const postText = adText.replace(GROUP_NAME_PATTERN, '');
    return REQUEST_PATTERN.test(postText) && !OFFER_PATTERN.test(postText);
  }
  return REQUEST_PATTERN.test(adText) || SEARCH_INTENT_PATTERN.test(adText);
}
