import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '~/app/App';
import type { Services } from '~/services';

import { createPhoneServices } from './phoneServices';
import { createPreviewServices } from './preview/previewServices';

const createServices = Platform.OS === 'web' ? createPreviewServices : createPhoneServices;

function DevRoot() {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    // Fast Refresh runs effects again, and must keep the services.
    if (!services) void createServices().then(setServices);
  }, [services]);
  return services && <App services={services} />;
}

registerRootComponent(DevRoot);
