/** An empty object and the reference to it. In JSON it takes three bytes. */
const BYTES_PER_VALUE = 64;
const BYTES_PER_CHARACTER = 2;

/** The memory that a parsed request takes, which can be twenty times its size on the wire. */
export function estimateMemoryBytes(root: unknown): number {
  // A stack instead of recursion, because the nesting depth is the client's choice.
  const stack = [root];
  let byteCount = 0;
  while (stack.length > 0) {
    const value = stack.pop();
    byteCount += BYTES_PER_VALUE;
    if (typeof value === 'string') {
      byteCount += value.length * BYTES_PER_CHARACTER;
    } else if (Buffer.isBuffer(value)) {
      byteCount += value.length;
    } else if (Array.isArray(value)) {
      for (const item of value) stack.push(item);
    } else if (typeof value === 'object' && value !== null) {
      for (const [key, item] of Object.entries(value)) {
        byteCount += key.length * BYTES_PER_CHARACTER;
        stack.push(item);
      }
    }
  }
  return byteCount;
}
