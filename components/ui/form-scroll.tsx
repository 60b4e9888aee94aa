import { createContext, use, useEffect, useMemo, useRef } from 'react';
import type { PropsWithChildren, ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, readableWidth } from './screen';

type FieldRef = RefObject<View | null>;

const FieldsInError = createContext<Set<FieldRef> | null>(null);

// Room under the focused field for its error.
const KEYBOARD_CLEARANCE = 56;

type Props = PropsWithChildren<{
  /** Each time this goes up, the form scrolls to its first error. */
  refusedSaves?: number;
}>;

export function FormScroll({ refusedSaves = 0, children }: Props): ReactElement {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const fieldsInError = useMemo(() => new Set<FieldRef>(), []);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    const form = content.current;
    if (refusedSaves === 0 || !form) return;
    let highest = Infinity;
    for (const field of fieldsInError) {
      field.current?.measureLayout(form, (_left, top) => {
        highest = Math.min(highest, top);
        scroll.current?.scrollTo({ y: Math.max(0, highest - GUTTER) });
      });
    }
  }, [refusedSaves, fieldsInError]);

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={content}
        collapsable={false}
        style={[readableWidth, styles.content, { paddingBottom: bottom + 20 }]}
      >
        <FieldsInError value={fieldsInError}>{children}</FieldsInError>
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Returns the ref by which the form finds this field while it is in error. */
export function useErrorTarget(isInError: boolean): FieldRef {
  const field = useRef<View>(null);
  const fieldsInError = use(FieldsInError);
  useEffect(() => {
    if (!isInError) return;
    fieldsInError?.add(field);
    return () => void fieldsInError?.delete(field);
  }, [isInError, fieldsInError]);
  return field;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 12, gap: 12 },
});
