import type { GgufHeader } from './readGgufHeader';

const CONTROL_TOKEN = 3;
const USER_DEFINED_TOKEN = 4;
const TOKEN_TYPE_BYTES = 4;

/**
 * Lists the tokens that structure a prompt: all control tokens, and the user-defined ones that the
 * chat template uses. Other user-defined tokens, such as Gemma's `<table>`, are ordinary text.
 */
export async function readSpecialTokens(header: GgufHeader): Promise<string[]> {
  const { reader } = header;
  const tokenOffsets = header.stringArrayOffsets.get('tokenizer.ggml.tokens') ?? [];
  const typeRange = header.numberArrayRanges.get('tokenizer.ggml.token_type');
  const chatTemplate = header.strings.get('tokenizer.chat_template') ?? '';
  if (!typeRange) return [];

  reader.position = typeRange.offset;
  const tokenTypes = await reader.readView(typeRange.byteLength);
  const tokenCount = Math.min(
    tokenOffsets.length,
    Math.floor(typeRange.byteLength / TOKEN_TYPE_BYTES)
  );

  const specialTokens: string[] = [];
  for (let tokenId = 0; tokenId < tokenCount; tokenId++) {
    const tokenType = tokenTypes.getInt32(tokenId * TOKEN_TYPE_BYTES, true);
    if (tokenType !== CONTROL_TOKEN && tokenType !== USER_DEFINED_TOKEN) continue;
    reader.position = tokenOffsets[tokenId];
    const token = await reader.readString();
    const isStructural = tokenType === CONTROL_TOKEN || chatTemplate.includes(token);
    if (isStructural && token.trim().length > 1) specialTokens.push(token);
  }
  return specialTokens;
}
