import { createContext, useContext } from 'react';

import type { Database } from '@/services/database/Database';
import type { DeviceServices } from '@/services/device/DeviceServices';
import type { SessionManager } from '@/services/session/SessionManager';

export interface AppServices extends DeviceServices {
  deviceDatabase: Database;
  sessionManager: SessionManager;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
