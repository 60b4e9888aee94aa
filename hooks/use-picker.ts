import { router } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';

import type { ListName, ListValue } from '@/libs/rules/lists';
import type { ClassKind } from '@/libs/rules/model';

export type PickerRequest = {
  title: string;
  list: ListName;
  kind?: ClassKind;
  pickedCode: string | null;
  onPick: (value: ListValue) => void;
};

const pickerRequestAtom = atom<PickerRequest | null>(null);

const openPickerAtom = atom(null, (_get, set, request: PickerRequest) => {
  set(pickerRequestAtom, request);
  router.navigate('/picker');
});

export const useOpenPicker = (): ((request: PickerRequest) => void) => useSetAtom(openPickerAtom);

export const usePickerRequest = (): PickerRequest | null => useAtomValue(pickerRequestAtom);
