import { useQuery } from '@tanstack/react-query';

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
