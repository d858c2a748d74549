import sharp from 'sharp';

export const SALE_AD_LINES = ['捷運景觀三房 出售', '總價 2,980萬', '權狀 35.2坪', '台北市大安區和平東路二段'];

/** What the reader extracts from `SALE_AD_LINES`. */
export const SALE_AD_FIELDS = {dealType: 'buy', price: 29_800_000, areaPing: 35.2, city: '臺北市', district: '大安區'};

/** Renders `lines`, which are SVG text content, as a PNG in Noto Sans CJK TC. */
export function renderAdImage(
  lines = SALE_AD_LINES,
  {width = 750, height = 500, top = 40, fontSize = 40, color = '#222', background = '#fff'} = {},
) {
  const texts = lines.map(
    (line, index) => `<text x="${fontSize}" y="${top + (index + 1) * fontSize * 1.8}">${line}</text>`,
  );
  const svg = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g font-family="Noto Sans CJK TC" font-size="${fontSize}" fill="${color}">${texts.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
