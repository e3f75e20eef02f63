import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
