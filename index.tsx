import { registerRootComponent } from 'expo';

import { Root } from '@/components/Root';
import { links } from '@/services/links';
import { sharing } from '@/services/sharing';
import { storage } from '@/services/storage';
import type { Services } from '@/src/services';

const services: Services = { storage, sharing, links };

registerRootComponent(() => <Root services={services} />);
