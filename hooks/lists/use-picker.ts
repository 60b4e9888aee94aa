import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useId } from 'react';
import { Keyboard } from 'react-native';

import { keys } from '@/hooks/app/query-keys';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useLeave } from '@/hooks/navigation/use-leave';
import { useSubject } from '@/hooks/navigation/use-subject';
import { loggedAs } from '@/libs/log';
import type { ListName, ListValue } from '@/libs/rules/lists';
import type { ClassKind } from '@/libs/rules/model';
import type { NamedPick } from '@/libs/rules/picks';
import { rememberPick } from '@/services/lists/lists';

export type PickerRequest = { title: string; list: ListName; kind?: ClassKind; picked?: string };

// A route can name the field that is waiting for its answer, but cannot carry a function.
const waitingFields = new Map<string, (value: ListValue) => void>();

export function useOpenPicker(
  onPick: (value: ListValue) => void,
): (request: PickerRequest) => void {
  const field = useId();
  const deliver = useEffectEvent(onPick);
  useEffect(() => {
    waitingFields.set(field, (value) => deliver(value));
    return () => void waitingFields.delete(field);
  }, [field]);
  return (request) => {
    Keyboard.dismiss();
    router.navigate({ pathname: '/picker', params: { ...request, field } });
  };
}

export type Picker = PickerRequest & { pick: (value: ListValue) => void };

export function usePicker(): Picker {
  const { field, ...request } = useSubject<PickerRequest & { field: string }>();
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const leave = useLeave();
  return {
    ...request,
    pick(value) {
      const pick = { list: request.list, code: value.code };
      const named: NamedPick = { ...pick, label: value.label, isStale: false };
      queries.setQueryData(keys.pick(workspace.accountId, pick.list, pick.code), named);
      rememberPick(workspace, pick).catch(loggedAs('lists.pick'));
      waitingFields.get(field)?.(value);
      leave();
    },
  };
}
