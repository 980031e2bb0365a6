/** One line of a procedure. Anything else that Markdown offers stays plain text. */
export type Block =
  | { kind: 'heading' | 'paragraph'; text: string }
  | { kind: 'bullet'; text: string; nested: boolean }
  | { kind: 'step'; text: string; nested: boolean; number: number };

function toBlock(line: string): Block {
  const nested = /^( {2}|\t)/.test(line);
  // Pasted text often has bold words, and a bold line for a heading.
  const text = line
    .trim()
    .replace(/^\*\*([^*]+)\*\*$/, '# $1')
    .replace(/\*\*([^*]+)\*\*/g, '$1');
  const [marker = '', hashes, digits] =
    /^(?:(#{1,6})\s+|(\d{1,3})[.)](?:\s+|(?=\p{L}))|[-*•]\s+)/u.exec(text) ??
    [];
  if (!marker) return { kind: 'paragraph', text };

  const rest = text.slice(marker.length);
  if (hashes) return { kind: 'heading', text: rest };
  if (digits)
    return { kind: 'step', text: rest, nested, number: Number(digits) };
  return { kind: 'bullet', text: rest, nested };
}

export function toBlocks(markdown: string): Block[] {
  return markdown
    .split(/\r\n?|\n/)
    .filter((line) => line.trim() !== '')
    .map(toBlock);
}

function toLine(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `## ${block.text}`;
    case 'paragraph':
      return block.text;
    default: {
      const marker = block.kind === 'step' ? `${block.number}.` : '-';
      return `${block.nested ? '   ' : ''}${marker} ${block.text}`;
    }
  }
}

export function isListItem(block: Block | undefined): boolean {
  return block?.kind === 'step' || block?.kind === 'bullet';
}

export function toMarkdown(blocks: Block[]): string {
  return blocks
    .map((block, index) => {
      const inList = isListItem(block) && isListItem(blocks[index - 1]);
      return `${inList || index === 0 ? '' : '\n'}${toLine(block)}`;
    })
    .join('\n');
}
