import { create } from 'zustand';

export const useNetworkStore = create<{ isConnected: boolean }>(() => ({ isConnected: true }));
