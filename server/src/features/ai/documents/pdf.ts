import { getDocumentProxy } from 'unpdf';

const PAGE_NUMBER =
  /^(?:page |puslapis |- )?\d{1,3}(?: ?(?:of|iš|\/) ?\d{1,3}| -| psl\.)?$/i;

/** Stops once the text is longer than `maxLength`. */
export async function pdfToText(
  bytes: Buffer,
  maxLength: number,
): Promise<string> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  let text = '';
  for (let n = 1; n <= pdf.numPages && text.length <= maxLength; n++) {
    const { items } = await (await pdf.getPage(n)).getTextContent();
    const lines = items
      .map((item) =>
        'str' in item ? item.str + (item.hasEOL ? '\n' : '') : '',
      )
      .join('')
      .trim()
      .split('\n');
    const isAtEdge = (index: number): boolean =>
      index === 0 || index === lines.length - 1;
    const isPageNumber = (line: string): boolean =>
      PAGE_NUMBER.test(line.trim()) && Number(/\d+/.exec(line)?.[0]) === n;
    const kept = lines.filter(
      (line, at) => !(isAtEdge(at) && isPageNumber(line)),
    );
    text += `${kept.join('\n')}\n`;
  }
  return text;
}
