import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER, readableWidth, Screen } from '@/components/ui/screen';
import { AS_TYPED, TextField } from '@/components/ui/text-field';
import { TopBar } from '@/components/ui/top-bar';
import { useListSearch, useListVersion } from '@/hooks/lists/use-lists';
import { usePicker } from '@/hooks/lists/use-picker';
import { useLeave } from '@/hooks/navigation/use-leave';
import { showsCodes, type ListValue } from '@/libs/rules/lists';

import { PickerRow } from './picker-row';
import { RefreshStatus } from './refresh-status';

export function PickerScreen(): ReactElement {
  const { title, list, kind, picked, pick } = usePicker();
  const leave = useLeave();
  const { bottom } = useSafeAreaInsets();
  const rows = useRef<FlashListRef<ListValue>>(null);
  const [typed, setTyped] = useState('');
  const found = useListSearch({ list, kind, typed });
  const isCached = useListVersion(list) !== null;
  const searched = found?.typed.trim();
  const emptiness = searched && isCached ? `Nothing matches “${searched}”` : 'No values available';

  function type(text: string): void {
    setTyped(text);
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen isSheet>
      <TopBar title={title} right={<Button label="Close" onPress={leave} />} />
      <View style={[readableWidth, styles.search]}>
        <TextField
          label="Search"
          {...AS_TYPED}
          placeholder="Code or name"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          value={typed}
          onChangeText={type}
        />
        <RefreshStatus list={list} />
      </View>
      <View style={[readableWidth, styles.fill]}>
        <FlashList
          ref={rows}
          data={found?.values}
          renderItem={({ item, index }) => (
            <PickerRow
              value={item}
              showsCode={showsCodes(list)}
              isRecent={index < (found?.recentCount ?? 0)}
              isPicked={item.code === picked}
              onPress={() => pick(item)}
            />
          )}
          ListEmptyComponent={found && <EmptyState icon="search" message={emptiness} />}
          onEndReached={found?.showMore}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
          keyboardShouldPersistTaps="handled"
          // Not keyboardDismissMode, which in a browser also acts on the scroll that typing causes.
          onScrollBeginDrag={Keyboard.dismiss}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
