import type { MathNode, SymbolNode } from 'mathjs';
import { ToolError } from '../agentErrors';
import type { BuiltInTool } from '../agentTool';

/** Hides binary rounding, so that 0.1 + 0.2 is 0.3. */
const SIGNIFICANT_DIGIT_COUNT = 14;
// Ranges, matrices, assignments and the other functions can run without bound or change the library.
const ALLOWED_NODE_TYPES = ['ConstantNode', 'OperatorNode', 'ParenthesisNode', 'FunctionNode'];
const ALLOWED_SYMBOLS =
  'pi e abs sqrt cbrt pow exp log log2 log10 sin cos tan asin acos atan round floor ceil min max sum mean median mod'.split(
    ' '
  );

function assertNodeAllowed(node: MathNode): void {
  const isAllowed =
    node.type === 'SymbolNode'
      ? ALLOWED_SYMBOLS.includes((node as SymbolNode).name)
      : ALLOWED_NODE_TYPES.includes(node.type);
  if (!isAllowed)
    throw new Error(
      `"${node}" is not supported. Use numbers, operators and ${ALLOWED_SYMBOLS.join(', ')}`
    );
}

async function calculateExpression(expression: string): Promise<string> {
  const { parse } = await import('mathjs/number');
  try {
    const tree = parse(expression.replaceAll('×', '*').replaceAll('÷', '/').replaceAll('**', '^'));
    tree.traverse(assertNodeAllowed);
    const value: unknown = tree.evaluate();
    if (typeof value === 'boolean' || Number.isSafeInteger(value)) return String(value);
    if (typeof value !== 'number' || !Number.isFinite(value))
      throw new Error('The result is not a finite real number');
    const rounded = Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
    // Trailing zeros would pass for exact digits.
    return Math.abs(rounded) >= 10 ** SIGNIFICANT_DIGIT_COUNT
      ? rounded.toExponential()
      : String(rounded);
  } catch (error) {
    throw new ToolError('expression_invalid', (error as Error).message);
  }
}

export const CALCULATOR_TOOL: BuiltInTool = {
  name: 'calculator',
  description: 'Evaluates arithmetic, such as (12.5 + 3) * 2^4.',
  inputSchema: {
    type: 'object',
    properties: { expression: { type: 'string' } },
    required: ['expression'],
    additionalProperties: false,
  },
  runTool: ({ expression }) => calculateExpression(expression as string),
};
