import { createContext } from 'react';

import type { Runtime } from '@/app/runtime/startRuntime';
import type { Services } from '@/app/services/services';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}
