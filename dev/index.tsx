import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '~/app/App';

import { createPreviewServices } from './preview/previewServices';

const servicesPromise = createPreviewServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
