const ALIGNMENT = 32;
const GGUF_VERSION = 3;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const FLOAT32_TENSOR = 0;
const EMBEDDING_LENGTH = 64;
const WORDS = ['depot', 'pallet', 'scanner', 'invoice', 'harbour', 'crate', 'label', 'route'];

const encodeUint32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloats = (values) => Buffer.from(Float32Array.from(values).buffer);
const encodeString = (text) => Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
const ENCODERS = {
  uint32: encodeUint32,
  int32: encodeUint32,
  float32: (value) => encodeFloats([value]),
  string: encodeString,
};

const VOCABULARY = [
  ['<unk>', TOKEN_TYPES.unknown],
  ['<s>', TOKEN_TYPES.control],
  ['</s>', TOKEN_TYPES.control],
  ...Array.from({ length: 256 }, (_, byte) => [
    `<0x${Buffer.of(byte).toString('hex').toUpperCase()}>`,
    TOKEN_TYPES.byte,
  ]),
  ...WORDS.map((word) => [`▁${word}`, TOKEN_TYPES.normal]),
];

const METADATA = [
  ['general.architecture', 'string', 'llama'],
  ['llama.context_length', 'uint32', 4096],
  ['llama.embedding_length', 'uint32', EMBEDDING_LENGTH],
  ['llama.feed_forward_length', 'uint32', EMBEDDING_LENGTH],
  ['llama.block_count', 'uint32', 1],
  ['llama.attention.head_count', 'uint32', 1],
  ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
  ['tokenizer.ggml.model', 'string', 'llama'],
  ['tokenizer.ggml.tokens', 'string', VOCABULARY.map(([text]) => text)],
  ['tokenizer.ggml.token_type', 'int32', VOCABULARY.map(([, type]) => type)],
];

function encodeMetadata([key, type, value]) {
  const parts = Array.isArray(value)
    ? [
        encodeUint32(VALUE_TYPES.array),
        encodeUint32(VALUE_TYPES[type]),
        encodeUint64(value.length),
        ...value.map(ENCODERS[type]),
      ]
    : [encodeUint32(VALUE_TYPES[type]), ENCODERS[type](value)];
  return Buffer.concat([encodeString(key), ...parts]);
}

/** The weights are repeatable noise around the mean of their row. */
function createTensor(name, rowCount, getRowMean) {
  const weights = Array.from(
    { length: rowCount * EMBEDDING_LENGTH },
    (_, index) => getRowMean(Math.floor(index / EMBEDDING_LENGTH)) + 0.01 * Math.sin(index ** 2),
  );
  return { name: `${name}.weight`, shape: [EMBEDDING_LENGTH, rowCount], data: encodeFloats(weights) };
}

/** A one-layer Llama in GGUF format. Its output favours `WORDS`, since random bytes would not be valid UTF-8. */
export function createRandomModel() {
  const tensors = [
    createTensor('token_embd', VOCABULARY.length, () => 1),
    createTensor('output', VOCABULARY.length, (row) => (VOCABULARY[row][1] === TOKEN_TYPES.normal ? 1 : 0)),
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => createTensor(name, 1, () => 1)),
    ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) =>
      createTensor(`blk.0.${name}`, EMBEDDING_LENGTH, () => 0),
    ),
  ];

  const headerParts = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(METADATA.length),
    ...METADATA.map(encodeMetadata),
  ];
  let offset = 0;
  for (const { name, shape, data } of tensors) {
    headerParts.push(
      encodeString(name),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(FLOAT32_TENSOR),
      encodeUint64(offset),
    );
    offset += data.length;
  }

  const header = Buffer.concat(headerParts);
  const padding = Buffer.alloc((ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT);
  return Buffer.concat([header, padding, ...tensors.map((tensor) => tensor.data)]);
}
