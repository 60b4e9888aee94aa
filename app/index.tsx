import type { ReactElement } from 'react';

import { ReportScreen } from '@/components/report/report-screen';
import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { useAccountId } from '@/hooks/app/use-workspace';

export default function Home(): ReactElement {
  const accountId = useAccountId();
  return accountId === null ? <SignInScreen /> : <ReportScreen key={accountId} />;
}
