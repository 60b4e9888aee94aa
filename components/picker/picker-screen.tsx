import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER, readableWidth, Screen } from '@/components/ui/screen';
import { AS_TYPED, TextField } from '@/components/ui/text-field';
import { TopBar } from '@/components/ui/top-bar';
import type { PickerRequest } from '@/hooks/screen-state';
import { useLeave, useScreenSubject } from '@/hooks/use-leave';
import { useListSearch } from '@/hooks/use-lists';
import { usePickerRequest } from '@/hooks/use-picker';
import { showsCodes, type ListValue } from '@/libs/rules/lists';

import { PickerRow } from './picker-row';
import { RefreshStatus } from './refresh-status';

const PAGE_SIZE = 60;

export function PickerScreen(): ReactElement {
  const request = useScreenSubject(usePickerRequest());
  return <Screen isSheet>{request && <Picker {...request} />}</Screen>;
}

function Picker({ title, list, kind, pickedCode, onPick }: PickerRequest): ReactElement {
  const leave = useLeave();
  const { bottom } = useSafeAreaInsets();
  const rows = useRef<FlashListRef<ListValue>>(null);
  const [search, setSearch] = useState({ typed: '', limit: PAGE_SIZE });
  const found = useListSearch({ list, kind, ...search });

  function type(typed: string): void {
    setSearch({ typed, limit: PAGE_SIZE });
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }
  function showMore(): void {
    const mayBeMore = found && found.values.length >= search.limit;
    if (mayBeMore) setSearch({ ...search, limit: search.limit * 2 });
  }
  function pick(value: ListValue): void {
    onPick(value);
    leave();
  }

  return (
    <>
      <TopBar title={title} right={<Button label="Close" onPress={leave} />} />
      <View style={[readableWidth, styles.search]}>
        <TextField
          label="Search"
          {...AS_TYPED}
          placeholder="Code or name"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          value={search.typed}
          onChangeText={type}
        />
        <RefreshStatus list={list} />
      </View>
      <View style={[readableWidth, styles.fill]}>
        <FlashList
          ref={rows}
          data={found?.values}
          renderItem={({ item }) => (
            <PickerRow
              value={item}
              showsCode={showsCodes(list)}
              isPicked={item.code === pickedCode}
              onPress={() => pick(item)}
            />
          )}
          ListEmptyComponent={found && <EmptyState icon="search" message="No values available" />}
          onEndReached={showMore}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
          keyboardShouldPersistTaps="handled"
          // Not keyboardDismissMode, which in a browser also acts on the scroll that typing causes.
          onScrollBeginDrag={Keyboard.dismiss}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
