const u32 = (...values: number[]) =>
  Buffer.from(Uint32Array.from(values).buffer);
const f32 = (values: number[]) => Buffer.from(Float32Array.from(values).buffer);
const u64 = (value: number) => u32(value, 0);
const join = (...parts: (Buffer | Buffer[])[]) => Buffer.concat(parts.flat());
const string = (text: string) =>
  join(u64(Buffer.byteLength(text)), Buffer.from(text));

const GGUF = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const ALIGNMENT = 32;
const padded = (bytes: Buffer) =>
  join(bytes, Buffer.alloc(-bytes.length & (ALIGNMENT - 1)));

export const TINY_WIDTH = 32;

/** A one-layer llama with random weights and a vocabulary of bytes. It runs, and talks nonsense. */
export function tinyLlama(): Buffer {
  const bytes = Array.from(
    { length: 256 },
    (_, n) => `<0x${n.toString(16).toUpperCase().padStart(2, '0')}>`,
  );
  const tokens = ['<unk>', '<s>', '</s>', ...bytes, '▁'];
  const kinds = [2, 3, 3, ...bytes.map(() => 6), 1];
  const whole = (value: number) => u32(GGUF.uint32, value);
  const text = (value: string) => join(u32(GGUF.string), string(value));
  const list = (type: number, items: Buffer | Buffer[]) =>
    join(u32(GGUF.array, type), u64(tokens.length), items);
  const facts = Object.entries({
    'general.architecture': text('llama'),
    'llama.context_length': whole(8192),
    'llama.embedding_length': whole(TINY_WIDTH),
    'llama.feed_forward_length': whole(TINY_WIDTH),
    'llama.block_count': whole(1),
    'llama.attention.head_count': whole(1),
    'llama.attention.layer_norm_rms_epsilon': join(
      u32(GGUF.float32),
      f32([1e-5]),
    ),
    'tokenizer.ggml.model': text('llama'),
    'tokenizer.ggml.tokens': list(GGUF.string, tokens.map(string)),
    'tokenizer.ggml.scores': list(GGUF.float32, f32(tokens.map(() => 0))),
    'tokenizer.ggml.token_type': list(GGUF.int32, u32(...kinds)),
  });

  const square = [
    'attn_q',
    'attn_k',
    'attn_v',
    'attn_output',
    'ffn_gate',
    'ffn_up',
    'ffn_down',
  ];
  const shapes: [string, number[]][] = [
    ['token_embd', [TINY_WIDTH, tokens.length]],
    ['output', [TINY_WIDTH, tokens.length]],
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map(
      (name): [string, number[]] => [name, [TINY_WIDTH]],
    ),
    ...square.map((name): [string, number[]] => [
      `blk.0.${name}`,
      [TINY_WIDTH, TINY_WIDTH],
    ]),
  ];
  let seed = 7;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647 - 0.5;
  let offset = 0;
  const tensors = shapes.map(([name, shape]) => {
    const data = padded(
      f32(Array.from({ length: shape.reduce((a, b) => a * b) }, random)),
    );
    const info = join(
      string(`${name}.weight`),
      u32(shape.length),
      shape.map(u64),
      u32(0),
      u64(offset),
    );
    offset += data.length;
    return { info, data };
  });

  const header = join(
    Buffer.from('GGUF'),
    u32(3),
    u64(tensors.length),
    u64(facts.length),
    facts.flatMap(([key, value]) => [string(key), value]),
    tensors.map(({ info }) => info),
  );
  return join(
    padded(header),
    tensors.map(({ data }) => data),
  );
}

/** The header of Whisper's "tiny" with no weights, which whisper.cpp accepts for testing. It hears nothing. */
export function emptyWhisper(): Buffer {
  const sizes = {
    words: 51865,
    audio: [1500, 384, 6, 4],
    text: [448, 384, 6, 4],
    mels: 80,
    bins: 201,
  };
  return join(
    u32(0x67676d6c, sizes.words, ...sizes.audio, ...sizes.text, sizes.mels, 1),
    u32(sizes.mels, sizes.bins),
    Buffer.alloc(sizes.mels * sizes.bins * 4),
    u32(256),
    Array.from({ length: 256 }, (_, byte) => join(u32(1), Buffer.from([byte]))),
  );
}
