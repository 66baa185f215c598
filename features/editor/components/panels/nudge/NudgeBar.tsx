import { View } from 'react-native';

import { IconButton } from '~/components/ui';

import type { Nudge } from './nudges';

export function NudgeBar({ nudges, disabled }: { nudges: Nudge[]; disabled?: boolean }) {
  return (
    <View className="flex-row justify-between border-t border-border px-card py-1.5">
      {nudges.map(({ label, icon, apply }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          variant="secondary"
          disabled={disabled}
          onPress={apply}
        />
      ))}
    </View>
  );
}
