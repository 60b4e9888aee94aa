import { atom, useAtomValue, useSetAtom } from 'jotai';

export type Question = {
  title: string;
  message: string;
  yes: string;
  no: string;
  destructive?: boolean;
};

export type OpenQuestion = Question & { answer: (isYes: boolean) => void };

export const toDiscard = (message: string): Question => ({
  title: 'Discard your changes?',
  message,
  yes: 'Discard',
  no: 'Keep editing',
  destructive: true,
});

export const toDelete = (subject: string, message: string): Question => ({
  title: `Delete this ${subject}?`,
  message,
  yes: 'Delete',
  no: 'Keep',
  destructive: true,
});

const openQuestionAtom = atom<OpenQuestion | null>(null);

/** Resolves to the user's answer. A double tap asks once. */
const confirmAtom = atom(null, async (get, set, question: Question): Promise<boolean> => {
  if (get(openQuestionAtom)) return false;
  const isYes = await new Promise<boolean>((answer) => {
    set(openQuestionAtom, { ...question, answer });
  });
  set(openQuestionAtom, null);
  return isYes;
});

export const useConfirm = (): ((question: Question) => Promise<boolean>) => useSetAtom(confirmAtom);

export const useOpenQuestion = (): OpenQuestion | null => useAtomValue(openQuestionAtom);
