import { type Block, toMarkdown } from '@shift-staff/core/handbook/blocks';
import mammoth from 'mammoth';

/** The part of mammoth's document tree that is read here; its own types leave it open. */
interface Element {
  type: string;
  children?: Element[];
  value?: string;
  styleId?: string | null;
  styleName?: string | null;
  numbering?: { isOrdered: boolean; level: string } | null;
  isBold?: boolean;
  isHeader?: boolean;
}

interface WordDocument extends Element {
  notes: { resolve(reference: Element): { body: Element[] } | null };
}

const BOLD_HEADING_MAX_LENGTH = 60;

class WordReader {
  readonly blocks: Block[] = [];
  /** Word stores no step numbers, so they are counted: outer steps, then nested ones. */
  private steps = { outer: 0, nested: 0 };

  constructor(private readonly document: WordDocument) {}

  read(elements: Element[] = []): void {
    for (const element of elements) {
      if (element.type === 'table') this.readTable(element.children ?? []);
      else if (element.type === 'paragraph') this.readParagraph(element);
    }
  }

  private textOf(element: Element): string {
    if (element.type === 'text') return element.value ?? '';
    if (element.type === 'tab') return ' ';
    if (element.type === 'break') return '\n';
    if (element.type === 'noteReference') {
      const children = this.document.notes.resolve(element)?.body;
      return ` (${this.lineOf({ type: 'note', children })})`;
    }
    const parts = (element.children ?? []).map((child) => this.textOf(child));
    return parts.join('') + (element.type === 'paragraph' ? '\n' : '');
  }

  private lineOf(element: Element): string {
    return this.textOf(element).replace(/\s+/g, ' ').trim();
  }

  private isAllBold(element: Element): boolean {
    if (element.type !== 'run')
      return (element.children ?? []).every((child) => this.isAllBold(child));
    return Boolean(element.isBold) || this.lineOf(element) === '';
  }

  private readParagraph(paragraph: Element): void {
    const text = this.lineOf(paragraph);
    if (!text) return;
    const style = paragraph.styleName ?? paragraph.styleId ?? '';
    const looksLikeHeading =
      !paragraph.numbering &&
      text.length <= BOLD_HEADING_MAX_LENGTH &&
      /^\D.*[^.!]$/.test(text) &&
      this.isAllBold(paragraph);

    if (/^(heading|title)/i.test(style) || looksLikeHeading) {
      this.steps.outer = 0;
      this.blocks.push({ kind: 'heading', text });
    } else if (paragraph.numbering) {
      const nested = paragraph.numbering.level !== '0';
      if (!nested) this.steps.nested = 0;
      if (!paragraph.numbering.isOrdered)
        return void this.blocks.push({ kind: 'bullet', text, nested });
      const number = ++this.steps[nested ? 'nested' : 'outer'];
      this.blocks.push({ kind: 'step', text, nested, number });
    } else {
      if (text.endsWith(':')) this.steps.outer = 0;
      this.blocks.push({ kind: 'paragraph', text: this.textOf(paragraph) });
    }
  }

  /** A phone has no room for a grid, so each row becomes one line. */
  private readTable(rows: Element[]): void {
    const cells = rows.map((row) => row.children ?? []);
    const [top] = rows;
    if (!top || cells.every((row) => row.length < 2)) {
      for (const cell of cells.flat()) this.read(cell.children);
      return;
    }
    const texts = cells.map((row) => row.map((cell) => this.lineOf(cell)));
    // Merged cells would put values under the wrong labels.
    const isGrid = texts.every((row) => row.length === texts[0]?.length);
    const hasLabels =
      isGrid && rows.length > 1 && (top.isHeader || this.isAllBold(top));
    const labels = hasLabels ? texts.shift() : undefined;
    for (const row of texts.filter((each) => each.some(Boolean))) {
      const text = labels
        ? row
            .map(
              (cell, at) =>
                cell && [labels[at], cell].filter(Boolean).join(': '),
            )
            .filter(Boolean)
            .join('; ')
        : row.join(' | ');
      this.blocks.push({ kind: 'bullet', text, nested: false });
    }
  }
}

export async function wordToText(buffer: Buffer): Promise<string> {
  let text = '';
  await mammoth.convertToHtml(
    { buffer },
    {
      transformDocument: (document: WordDocument): WordDocument => {
        const reader = new WordReader(document);
        reader.read(document.children);
        text = toMarkdown(reader.blocks);
        // The HTML is not wanted, so no picture is unpacked for it.
        return { ...document, children: [] };
      },
    },
  );
  return text;
}
