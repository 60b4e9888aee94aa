import { useEffect } from 'react';
import { Alert } from 'react-native';

import { useOpenQuestion } from '@/hooks/ui/use-confirmation';

/** Puts the open question in the system's own alert. */
export function Confirmation(): null {
  const question = useOpenQuestion();
  useEffect(() => {
    if (!question) return;
    const { title, message, yes, no, destructive, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: no, style: 'cancel', onPress: () => answer(false) },
        { text: yes, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question]);
  return null;
}
