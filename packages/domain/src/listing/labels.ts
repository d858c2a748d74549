/** The words that introduce a value. Where two patterns match at the same index, the earlier role wins. */
const LABEL_SOURCES = {
  unitPrice: '單價|單坪|坪單價|均價|每[^\\d\\s]{0,2}坪(?:單價|售價|租金|開價)?',
  otherAmount:
    '押金|保證金|訂金|斡旋金?|額外費用|其他費用|(?:水電|[水電雜]|瓦斯|網路|清潔|服務|仲介|垃圾|寵物|停車)費|第四臺|' +
    '自備款?|頭期款?|首付款?|[月年]付金?|月繳|月供|房貸|貸款|[可原]貸|(?:設定)?抵押|已繳|本息|租補後?|(?:租金|租屋)?補[貼助]後?(?:租金)?|預算|' +
    '成交(?:總價|行情|紀錄)?|實價(?:登錄)?|實登|行情|[估鑑出]價|收租|月收|年收|租金收[入益]|[直已下大狂]?降(?!價?[後至到為])價?|現省|' +
    '折扣|價差|耗資|斥資|[增契]值?稅|獎金|總(?:費用|支出|成本)|(?<![\\d\\u3400-\\u9FFF])(?:半?年|[季週周日]|學期)租金?|[年季]繳|[一每]學期',
  // Search settings, statistics and estimates.
  statistic:
    '(?:最[低高]|平均|預[測估]|建議|合理|目標)(?:月?租金|[總售房]?價格?)|(?:租金|總價|價格)(?:[上下]限|中位數)|' +
    '總(?:物件|房源|筆)數?|(?:物件|房源)總?數量?',
  earlierPrice: '原(?:[售開總]?價|租金?)',
  managementFee: '管理費|管費|(?<=/)管理(?=:|$)',
  parking: '停?車位(?:售價|租金|費|資料|類型|型式|樓層|編號)?|車[庫坪]',
  salePrice: '(?:委託|銷售|房屋)?[總售開]價金?|委託價|售金|[特底賣]價|(?<![預銷])售',
  rentPrice: '月租金?|(?:租[金價]|房租)(?:一個月)?|(?<![\\u3400-\\u9FFF])租(?![\\u3400-\\u9FFF])|\\brent(?="?:)',
  price:
    '(?:房屋)?價格|價錢|[現房]價|金額|price|' +
    // These introduce a price only after an earlier one, as in 原價20000現在只要18000.
    '(?<=(?:原[價租本]|租金):? ?[\\d,]{4,7}元?[ ,]{0,2})(?:現[在租]|只要|優惠價|降價?[至到為]|改[為成]?)',
  interiorArea: '主(?:建物?)? ?[+十加含及&]? ?(?:陽臺?|附屬?(?:建物)?)|室內(?:實坪|使用)?|實坪',
  mainArea: '主建物?|(?<![\\u3400-\\u9FFF])主(?= ?\\d)',
  ancillaryArea: '附屬(?:建物)?|附建',
  balconyArea: '陽臺',
  usableArea: '(?:可|實際)?使用(?=坪|面積| ?約?\\d)|實際(?=坪)',
  otherArea:
    '(?:最[小大低]|平均)坪數|公設(?:比|建坪)?|公共設施|共[有用同](?:使用)?(?:部[分份])?|[大小]公(?![寓園])|土地(?:持[分份])?|地坪|持分|[基占佔建農]地|' +
    '(?<![\\u3400-\\u9FFF])地(?= ?\\d)|雨遮|[露花平]臺|騎樓|庭院|中庭|增建|夾層|客廳|主臥|地下室',
  totalArea: '權狀|總建坪?|建坪|(?:建物|產權)?登記|總(?=坪|面積)|(?<![\\u3400-\\u9FFF])建(?![\\u3400-\\u9FFF])',
  area: '建物(?=總?[坪面]|[ :]{0,2}\\d|$)|坪數|面積|大小(?=:)|\\b(?:area|size|ping)(?="?:|$)',
  sum: '[合總]計|(?<=坪 ?)=',
  totalFloors: '總樓[層高]?數?|樓層規劃|總層數|建[物築]樓層|樓高|層數|總高|地上(?:樓?層數?)?',
  basementFloors: '地下(?:樓?層數?|(?=:|$))',
  floor:
    '(?:所在|出租|出售)?樓[層別](?: ?/ ?(?:總?樓[高層]數?))?|層次|位於(?=第? ?\\d{1,2} ?[f樓])|(?:位於|(?<=層[ ,]?))第(?= ?\\d{1,2} ?層)|\\bfloor(?="?:|$)',
  age: '[屋房樓]齡|屋[齒令](?= ?:? ?\\d|$)',
  duration: '租期|[租合簽]約|短租|最短|至少|年限|保固|寬限期?|年資|經驗',
  rooms: '格局|房型|房/廳/衛',
  agencyAddress: '(?:公司|門市|店[家頭面]?|營業|服務|聯絡|通訊)地址|店址|接待(?:中心|會館)',
  homeAddress: '(?:物件|房屋|建物|標的|案件|租屋|出租)(?:地[址點]|位置|[座坐]落)|門牌(?:地址)?|[座坐]落',
  address: '地址|住址|(?:地點|位置)(?![佳好優棒讚超極絕])|路[段名]|街道|地區|區域|行政區|address|location',
};

export type LabelRole = keyof typeof LABEL_SOURCES;

export interface Label {
  role: LabelRole;
  /** The label with the qualifiers and punctuation that follow it; its value starts at `end`. */
  text: string;
  start: number;
  end: number;
  /** The word names something that the home includes, as in 含車位, so the next number may not be its value. */
  isFeature: boolean;
}

/** Amounts of money other than the price. */
export const COST_ROLES: readonly LabelRole[] = ['unitPrice', 'otherAmount', 'statistic', 'managementFee', 'parking'];

export const AREA_ROLES: readonly LabelRole[] = [
  'totalArea',
  'area',
  'sum',
  'usableArea',
  'interiorArea',
  'mainArea',
  'ancillaryArea',
  'balconyArea',
  'otherArea',
  'parking',
];

const LABEL_ROLES = Object.keys(LABEL_SOURCES) as LabelRole[];
const LABEL_NOUN = '(?:登記|權狀)?總?(?:坪數|面積|坪|價[格位]?|金額|試算|用(?!途))?';
const LABEL_FILLER =
  '\\([^()\\d]{0,12}\\)|\\(m2\\)|不?含(?:車位?|公設|管理費|管)|坡道|[升昇]降|平面|機械|式|車位|另[計租售購加]|' +
  '[ :】\\])」》>="]|-(?!\\d)|(?<=租金|坪數)[;-]|一人|大?約|為|第(?!四臺)|每個?月|/月|[合總小]?計|僅|只要|最高';
// A bar or slash usually separates items. It follows a label only in a cell with one item, as in 權狀|32.5坪.
const LABEL_SEPARATOR = '(?<=^[\\u3400-\\u9FFF]{2,4} ?)[|/](?= ?[\\d$][^|]{0,12}$)';
const LABEL_PATTERN = new RegExp(
  `(?:(${Object.values(LABEL_SOURCES).join(')|(')}))${LABEL_NOUN}(?:${LABEL_FILLER}|${LABEL_SEPARATOR}){0,12}`,
  'g',
);

const FEATURE_ROLES: readonly LabelRole[] = ['parking', 'managementFee', 'balconyArea', 'otherArea', 'otherAmount'];
const FEATURE_PREFIX_PATTERN = /(?:[含有附包免無帶配送房廳衛大雙低可+]|獨立|平面|機械|坡平|申請|衛 ?\d ?)$/;
// Listing sites put these badges next to the price.
const BADGE_PATTERN = /^(?:(?:租補|.{0,2}補[貼助]|降價)(?: |$)|.{2}試算[ >]{0,2}$)/;

export function findLabels(text: string): Label[] {
  return [...text.matchAll(LABEL_PATTERN)].flatMap((match) => {
    const role = LABEL_ROLES.find((_role, index) => match[index + 1] !== undefined);
    if (role === undefined) {
      return [];
    }
    const start = match.index;
    const isFeature = FEATURE_ROLES.includes(role) && isFeatureWord(text, start, match[0]);
    return [{role, text: match[0], start, end: start + match[0].length, isFeature}];
  });
}

function isFeatureWord(text: string, start: number, labelText: string): boolean {
  const hasFeaturePrefix = FEATURE_PREFIX_PATTERN.test(text.slice(Math.max(0, start - 4), start));
  return (hasFeaturePrefix || BADGE_PATTERN.test(text.slice(start, start + 8))) && !/:|面積$/.test(labelText);
}

const AMOUNT_VALUE_PATTERN = /^[^\d]{0,8}\d[\d,.]{0,14} ?(?:[萬億元k(]|\/月|$)|^無$/;
const AREA_VALUE_PATTERN = /^[共約 ]{0,3}\d[\d,.]{0,9} ?(?:坪|m2|平方|\(|$)/;
const FLOOR_VALUE_PATTERN = /^(?:[第共b]|地[上下])? ?[\d一二三四五六七八九十]{1,3} ?(?:[f樓層/~-]|$)|^(?:整棟|頂)/;
const DURATION_VALUE_PATTERN = /^約? ?[\d.一二兩三四五六七八九十半]{1,5} ?(?:年|個月|$)|^(?:未滿|預售|新成屋)/;
const ADDRESS_VALUE_PATTERN = /^.{1,12}[市縣區鄉鎮路街道]/;

/** Tells whether `text` has the form of a value of the role, which keeps a blank cell's label from its neighbors. */
export function isValueOfRole(text: string, role: LabelRole): boolean {
  switch (role) {
    case 'parking':
      return (
        AMOUNT_VALUE_PATTERN.test(text) || /^(?:坡道|[升昇]降|平面|機械|b\d)/.test(text) || isValueOfRole(text, 'area')
      );
    case 'otherAmount':
      return AMOUNT_VALUE_PATTERN.test(text) || DURATION_VALUE_PATTERN.test(text);
    case 'unitPrice':
    case 'statistic':
    case 'earlierPrice':
    case 'managementFee':
    case 'salePrice':
    case 'rentPrice':
    case 'price':
      return AMOUNT_VALUE_PATTERN.test(text);
    case 'floor':
    case 'totalFloors':
    case 'basementFloors':
      return FLOOR_VALUE_PATTERN.test(text);
    case 'age':
    case 'duration':
      return DURATION_VALUE_PATTERN.test(text);
    case 'rooms':
      return /^\d ?[房/]/.test(text);
    case 'agencyAddress':
    case 'homeAddress':
    case 'address':
      return ADDRESS_VALUE_PATTERN.test(text);
    default:
      return AREA_VALUE_PATTERN.test(text);
  }
}
