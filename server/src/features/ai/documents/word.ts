import {
  type Block,
  isListItem,
  toMarkdown,
} from '@shift-staff/core/handbook/blocks';
import mammoth from 'mammoth';
import { tableToBlocks } from './tables';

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
  colSpan?: number;
  rowSpan?: number;
}

interface WordDocument extends Element {
  notes: { resolve(reference: Element): { body: Element[] } | null };
}

const BOLD_HEADING_MAX_LENGTH = 60;
/** Word's own limit. */
const COLUMNS_MAX = 63;
/** Word gives these styles a list of their own, at the outer level. */
const INNER_LIST_STYLE = /^list ?(?:bullet|number) ?[2-5]$/i;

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
      const nested =
        paragraph.numbering.level !== '0' || INNER_LIST_STYLE.test(style);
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

  /** A merged cell is repeated in each place that it covers. */
  private gridOf(rows: Element[]): string[][] {
    const grid = rows.map((): string[] => []);
    rows.forEach((row, top) => {
      let left = 0;
      for (const cell of row.children ?? []) {
        while (grid[top]?.[left] !== undefined) left++;
        const text = this.lineOf(cell);
        const width = Math.min(cell.colSpan ?? 1, COLUMNS_MAX);
        for (const covered of grid.slice(top, top + (cell.rowSpan ?? 1)))
          for (let at = left; at < left + width; at++) covered[at] = text;
      }
    });
    return grid.map((row) => Array.from(row, (text = '') => text));
  }

  private readTable(rows: Element[]): void {
    // Rows of one cell above the grid are a caption, or a frame around ordinary text.
    const start = rows.findIndex((row) => (row.children?.length ?? 0) > 1);
    for (const row of start < 0 ? rows : rows.slice(0, start))
      this.read(row.children?.[0]?.children);
    const top = rows[start];
    if (!top) return;
    const grid = this.gridOf(rows.slice(start));
    const isTopMarked = Boolean(top.isHeader) || this.isAllBold(top);
    this.blocks.push(
      ...tableToBlocks({ grid, isTopMarked }, isListItem(this.blocks.at(-1))),
    );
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
