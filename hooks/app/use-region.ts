import { focusManager, useQuery } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

import { readRegion } from '@/libs/device/region';
import type { Region } from '@/libs/rules/region';

import { keys } from './query-keys';

export const useDeviceRegion = (): Region =>
  useQuery({
    queryKey: keys.region,
    queryFn: readRegion,
    initialData: readRegion,
    refetchOnWindowFocus: 'always',
  }).data;

export const RegionContext = createContext<Region | null>(null);

/** For showing things. What is stored goes by the device's region at that very moment. */
export function useRegion(): Region {
  const region = use(RegionContext);
  if (!region) throw new Error('The region has not been read.');
  return region;
}

const isInFront = (): boolean => focusManager.isFocused();

/** For a form: read afresh, as Save will read it, and again at a return, when it may be another day. */
export function usePresentRegion(): Region {
  useSyncExternalStore(focusManager.subscribe, isInFront);
  return readRegion();
}
