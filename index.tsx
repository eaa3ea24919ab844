import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { defineBackgroundTask } from '@/services/device/createDeviceBackgroundTask';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { runBackgroundBackup } from '@/store/backup/runBackgroundBackup';

const services = createDeviceServices();

defineBackgroundTask(() => runBackgroundBackup(services));
registerRootComponent(() => <App services={services} />);
