import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { useBackAsCancel, type SheetClosing } from '@/hooks/navigation/use-leave';
import { themedStyles } from '@/hooks/ui/use-palette';

import { Button } from './button';
import { FormScroll } from './form-scroll';
import { Notice } from './notice';
import { GUTTER, readableWidth, Screen } from './screen';
import { TopBar } from './top-bar';

type Props = PropsWithChildren<{
  title: string;
  failure: string | null;
  refusedSaves?: number;
  closing: SheetClosing;
  onSave: () => void;
}>;

/** Save and any failure stay at the top, where neither scrolling nor the keyboard hides them. */
export function FormSheet({ title, failure, closing, onSave, ...form }: Props): ReactElement {
  const styles = useStyles();
  useBackAsCancel(closing);
  // A toast from the screen below would cover a field.
  useEffect(() => void toast.dismiss(), []);
  return (
    <Screen isSheet>
      <View style={styles.header}>
        <TopBar
          title={title}
          left={<Button label="Cancel" onPress={closing.cancel} />}
          right={<Button label="Save" look="strong" onPress={onSave} />}
        />
      </View>
      <View style={readableWidth}>
        <Notice tone="danger" message={failure} style={styles.failure} />
      </View>
      <FormScroll {...form} />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.hairline },
  failure: { marginHorizontal: GUTTER, marginTop: 8 },
}));
