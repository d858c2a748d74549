/** Each entry is `[text, left, top, height]`. A Chinese character is as wide as it is high, others half as wide. */
export function createLines(...entries) {
  return entries.map(([text, left, top, height = 20]) => {
    const width = height * (text.length - text.replace(/[^ -~]/g, '').length / 2);
    return {text, box: {left, top, width, height}, confidence: 0.95};
  });
}
