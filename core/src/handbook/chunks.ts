import { type Block, toBlocks, toMarkdown } from './blocks';
import { shortened, wrapped } from './wording';

/** With its title and heading, a chunk stays under the 512 tokens of small embedding models. */
const CHUNK_MAX_LENGTH = 600;
const HEADING_MAX_LENGTH = 80;

function withinLength(block: Block): Block[] {
  return wrapped(block.text, CHUNK_MAX_LENGTH).map((text, index) =>
    index === 0 ? { ...block, text } : { kind: 'paragraph', text },
  );
}

/** Cuts a procedure between lines into passages of Markdown, each under its own heading. */
export function chunksOf(markdown: string): string[] {
  const chunks: Block[][] = [];
  let heading: Block[] = [];
  let room = 0;
  for (const block of toBlocks(markdown).flatMap(withinLength)) {
    const size = block.text.length + 4;
    if (block.kind === 'heading') {
      heading = [{ ...block, text: shortened(block.text, HEADING_MAX_LENGTH) }];
      const followsHeading = chunks.at(-1)?.at(-1)?.kind === 'heading';
      if (!followsHeading || size > room) room = -1;
    }
    if (size > room) {
      chunks.push(block.kind === 'heading' ? [] : [...heading]);
      room = CHUNK_MAX_LENGTH;
    }
    chunks.at(-1)?.push(block);
    room -= size;
  }
  return chunks.map(toMarkdown);
}
