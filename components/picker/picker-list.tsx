import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER, readableWidth } from '@/components/ui/screen';
import { useListVersion, type Found } from '@/hooks/lists/use-lists';
import type { Picker } from '@/hooks/lists/use-picker';
import { showsCodes, type ListValue } from '@/libs/rules/lists';

import { PickerRow } from './picker-row';

export type PickerListRef = FlashListRef<ListValue>;

type Props = { ref: Ref<PickerListRef>; picker: Picker; found: Found | undefined };

// A keystroke leaves the rows as they are until its search is answered.
export const PickerList = memo(function PickerList({ ref, picker, found }: Props): ReactElement {
  const { list, picked, pick } = picker;
  const { bottom } = useSafeAreaInsets();
  const isCached = useListVersion(list) !== null;
  const searched = found?.typed.trim();
  const emptiness = searched && isCached ? `Nothing matches “${searched}”` : 'No values available';
  return (
    <View style={[readableWidth, styles.fill]}>
      <FlashList
        ref={ref}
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
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
