import {CITIES} from '@viewing-notes/domain/geography/districts';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

/** The 5,401 frequently used characters of Big5: codes A440 to C67E. */
function listCommonCharacters(): string[] {
  const trailBytes = [...range(0x40, 0x7f), ...range(0xa1, 0xff)];
  const codes = range(0xa440, 0xc67f).filter((code) => trailBytes.includes(code & 0xff));
  return [...new TextDecoder('big5').decode(Uint8Array.from(codes.flatMap((code) => [code >> 8, code & 0xff])))];
}

/** Other characters that occur in ads, mostly in the names of districts, roads and housing complexes. */
const RARE_CHARACTERS =
  '碇芎庄莿埕萣坵脚湳墘塩舘邨廍峯双槺苳恒鰲瀧荖荳菓堀鑫蓁璉坔蔦坂浯垵茭硘蜞峎犂鯤粘磘崠檨硐町舺鯓嵙晟薈驊嵋潢';

export const CHINESE_CHARACTERS = uniq([...listCommonCharacters(), ...RARE_CHARACTERS]);

const ROAD_CHARACTERS = `
  忠孝仁愛信義和平禮智勇誠勤儉廉恥敬慈善良恭謙讓恩惠德澤福祿壽喜富貴榮華昌盛興隆泰康寧吉祥瑞慶樂裕豐益利順達通
  建國立復光明自強由民主權族生進步發展成功勝凱旋博學府文化武育英才賢聖哲科技工農商漁業園藝術體館院校廠站場港埠
  江河湖海洋溪泉潭池塘圳溝渠浦洲澳灣濱岸源潮浪清澄淡溫漢淮渭湘洛汀沂濟漳瀋滬淞澎灘瀾沙泥漁渡津洪汕浮深漠潤濃
  山岳峰嶺崗岡崙崎崁嶼岩峽谷坡坪埔埤坑堤堡城墩壇塔基培增境坊垂園圓圍田野原林森樹松柏梅蘭竹菊桂桃李杏楓榕樟柳楊
  椰棗柑茄蓮荷芝芳茂苑莊莒菁萊蓬葉藍藤蘆蘇蔗茶花草薪蓉芬英茅菜葵蔡蕭樺檳榔榴橋樓閣亭臺宮廟寺庵堂厝寮舍宅庭廈
  龍鳳麟龜鶴鷹鶯燕鵬鴻鹿馬牛羊虎獅象熊貓魚鯉鰲駿驊麒鷺雁鳥蝶春夏秋冬晨旭昇曉暉晴陽陰雲霞霧雪雷風星辰景晶耀輝
  金銀銅鐵鋼錦銘鎮鑼鐘鏡寶玉珠瓊環瑪琴璧珍紅綠翠碧青黃白黑紫丹彩秀美麗雅靜馨香甘長永久延遠廣宏弘寬崇尚隘險陸
  京都州郡縣鄉村里鄰庄社屯營衛關門廊重吳越齊魯秦晉楚蜀閩粵遼哈爾迪寧綏酒臨貴昆徐杭紹蘇廈鄭襄衡峨嵋承敦辛亥庚
  羅斯麥帥逸仙經貿鼎甲乙丙丁元亨貞乾坤震益泰謙復觀頂上下前後左右內外東西南北中央正新舊古大小高低雙聯合同協和
  軍警憲政治法務實踐篤行力志道理想懷思念祖宗傳統繼開啟創拓展振奮勵勞動運輸航空機電信郵財產資源保安全健護養舒`;

/** Characters that are frequent in the names of districts and roads. Training renders them more often. */
export const TOPONYM_CHARACTERS = uniq([
  ...CITIES.flatMap(({districts}) => districts.flatMap(({name}) => [...name])),
  ...ROAD_CHARACTERS.replace(/\s/g, ''),
]);

export const ASCII_CHARACTERS = range(0x21, 0x7f).map((code) => String.fromCharCode(code));
export const SYMBOLS = [...'，、。·「」【】《》★●■◆▲→×²'];

/** The text of each output class. Class 0 is the CTC blank. */
export const CLASS_TEXTS = ['', ' ', ...ASCII_CHARACTERS, ...SYMBOLS, ...CHINESE_CHARACTERS];

/** Returns the text that the recognizer should output for `glyph`: full-width forms are read as ASCII. */
export function getGlyphLabel(glyph: string): string {
  if (glyph === '㎡') {
    return 'm²';
  }
  return SYMBOLS.includes(glyph) ? glyph : glyph.normalize('NFKC');
}
