import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useWorkspace } from '@/hooks/app/use-workspace';
import type { Draft } from '@/libs/rules/draft';
import type { ExpenseForm } from '@/libs/rules/expense-form';
import { withChangesTouched, withReading } from '@/libs/rules/reading';
import { explainFailure } from '@/libs/rules/refusal';
import type { Region } from '@/libs/rules/region';
import { storeForm } from '@/services/drafts';

export type FormChange = Partial<ExpenseForm> | ((form: ExpenseForm) => ExpenseForm);

type OpenForm = { form: ExpenseForm; change: (change: FormChange) => void; failure: string | null };

/** The form on screen. An input needs each keystroke back at once, so the database follows it. */
export function useForm(draft: Draft, region: Region): OpenForm {
  const workspace = useWorkspace();
  const [form, setForm] = useState(draft.form);
  const latest = useRef(form);
  const { mutate: store, error } = useMutation({
    mutationFn: (changed: ExpenseForm) => storeForm(workspace, draft.expenseId, changed),
    meta: { stage: 'drafts.store' },
  });
  return {
    form: withReading(form, draft.reading, region),
    change(change) {
      const old = withReading(latest.current, draft.reading, region);
      const changed = typeof change === 'function' ? change(old) : { ...old, ...change };
      latest.current = withChangesTouched(old, changed);
      setForm(latest.current);
      store(latest.current);
    },
    failure: error && explainFailure(error, 'Your last change is not stored yet.'),
  };
}
