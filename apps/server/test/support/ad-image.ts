import sharp from 'sharp';

const AD_LINES = [
  '大安森林公園旁三房',
  '總價 2,980萬',
  '權狀 35.2坪',
  '樓層 5F/12F',
  '屋齡 18年',
  '地址 臺北市大安區和平東路二段',
];

export const AD_FIELDS = {price: 29_800_000, areaPing: 35.2};

/** A phone screenshot of a listing that states AD_FIELDS. Rendering needs a CJK font. */
export function renderAdImage(): Promise<Buffer> {
  const textElements = AD_LINES.map((line, index) => `<text x="60" y="${1000 + 130 * index}">${line}</text>`);
  const svg = `<svg width="1170" height="2532" font-family="Noto Sans CJK TC, sans-serif" font-size="56">
    <rect width="100%" height="100%" fill="white"/>
    <rect width="100%" height="840" fill="tan"/>
    ${textElements.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
