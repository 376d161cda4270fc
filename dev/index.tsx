import '@expo/metro-runtime';

import { Root } from '@/components/Root';
import { links } from '@/services/links';
import { sharing } from '@/services/sharing';
import { storage } from '@/services/storage';
import type { Services } from '@/src/services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBillingStandIn } from './billing-stand-in';
import { downloadSharing } from './download-sharing';

const services: Services = {
  storage,
  links,
  sharing: Platform.OS === 'web' ? downloadSharing : sharing,
  billing: createBillingStandIn({ delayMs: 600 }),
};

registerRootComponent(() => <Root services={services} />);
