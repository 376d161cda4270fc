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
import { rememberPurchases } from './remembering-billing';
import { createSampleStorage } from './sample-storage';

// The dev server hands this variable in at run time. An export would bake it into Metro's cache,
// where a later build could find it, so exports ignore it.
const sampleDays = __DEV__ ? Number(process.env.EXPO_PUBLIC_SAMPLE_DAYS ?? 0) : 0;

const devStorage = sampleDays > 0 ? createSampleStorage(sampleDays) : storage;

const services: Services = {
  storage: devStorage,
  links,
  sharing: Platform.OS === 'web' ? downloadSharing : sharing,
  billing: rememberPurchases(
    createBillingStandIn({ delayMs: 600, owned: sampleDays > 0 }),
    devStorage,
  ),
};

registerRootComponent(() => <Root services={services} />);
