import { router } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { Keyboard } from 'react-native';

import { pickerRequestAtom, type PickerRequest } from './screen-state';

const openPickerAtom = atom(null, (_get, set, request: PickerRequest) => {
  set(pickerRequestAtom, request);
  Keyboard.dismiss();
  router.navigate('/picker');
});

export const useOpenPicker = (): ((request: PickerRequest) => void) => useSetAtom(openPickerAtom);

export const usePickerRequest = (): PickerRequest | null => useAtomValue(pickerRequestAtom);
