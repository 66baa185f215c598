import { Text } from '~/components/ui';

/** "× 16", or nothing for a single piece. */
export function QuantityText({ quantity }: { quantity: number }) {
  if (quantity === 1) return null;
  return (
    <Text variant="secondary" color="mutedForeground" isTabular>
      × {quantity}
    </Text>
  );
}
