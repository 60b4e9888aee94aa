import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { GUTTER, readableWidth, Screen } from '@/components/ui/screen';
import { AS_TYPED, TextField } from '@/components/ui/text-field';
import { TopBar } from '@/components/ui/top-bar';
import { useListSearch } from '@/hooks/lists/use-lists';
import { usePicker, type Picker } from '@/hooks/lists/use-picker';
import { useLeave } from '@/hooks/navigation/use-leave';

import { PickerList, type PickerListRef } from './picker-list';
import { RefreshStatus } from './refresh-status';

export function PickerScreen(): ReactElement {
  const picker = usePicker();
  const leave = useLeave();
  return (
    <Screen isSheet>
      <TopBar title={picker.title} right={<Button label="Close" onPress={leave} />} />
      <Search picker={picker}>
        <RefreshStatus list={picker.list} />
      </Search>
    </Screen>
  );
}

/** All that a keystroke draws again. Its children stand between the field and the list. */
function Search({ picker, children }: PropsWithChildren<{ picker: Picker }>): ReactElement {
  const rows = useRef<PickerListRef>(null);
  const [typed, setTyped] = useState('');
  const found = useListSearch({ list: picker.list, kind: picker.kind, typed });

  function type(text: string): void {
    setTyped(text);
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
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
        {children}
      </View>
      <PickerList ref={rows} picker={picker} found={found} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
