import type { LucideIcon } from 'lucide-react-native';

import { useIsLayoutStacked } from '~/hooks/useIsLayoutStacked';

import { IconBadge, type Tone } from './Icon';

/** A decorative badge before text. It gives way to large text, whose long words need the width. */
export function RowBadge(props: { icon: LucideIcon; tone?: Tone }) {
  return useIsLayoutStacked() ? null : <IconBadge {...props} />;
}
