import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
