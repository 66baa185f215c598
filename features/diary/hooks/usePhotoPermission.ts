import { useEffect, useState } from 'react';

import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useServices } from '~/hooks/useServices';

/** Checked again on return to the foreground, since the user changes it in the phone's settings. */
export function usePhotoPermission() {
  const { photoPicker } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    void photoPicker.isPermissionDenied().then(setIsDenied);
  }, [photoPicker]);
  useAppStateChange((isActive) => {
    if (isActive) void photoPicker.isPermissionDenied().then(setIsDenied);
  });

  return { isDenied, markDenied: () => setIsDenied(true) };
}
