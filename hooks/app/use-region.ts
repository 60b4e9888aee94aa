import { focusManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { readRegion } from '@/libs/device/region';
import type { Region } from '@/libs/rules/region';

import { keys } from './query-keys';

/** For showing things. What is stored goes by the device's region at that very moment. */
export const useRegion = (): Region =>
  useQuery({
    queryKey: keys.region,
    queryFn: readRegion,
    initialData: readRegion,
    refetchOnWindowFocus: 'always',
  }).data;

const isInFront = (): boolean => focusManager.isFocused();

/** For a form: read afresh, as Save will read it, and again at a return, when it may be another day. */
export function usePresentRegion(): Region {
  useSyncExternalStore(focusManager.subscribe, isInFront);
  return readRegion();
}
