/** Odd, so that each step of a lane is a bijection on 32 bits. */
const laneMultipliers = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

function hashText(text: string, multiplier: number): string {
  let hash = multiplier;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * A version 8 UUID that depends only on `text`; not cryptographic. Changing the algorithm would
 * make the next import of an already imported backup add its copies again.
 */
export function deriveId(text: string): string {
  const digits = laneMultipliers.map((multiplier) => hashText(text, multiplier)).join('');
  return digits.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');
}
