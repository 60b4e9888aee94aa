import { keys } from '@/hooks/app/query-keys';
import { useView } from '@/hooks/app/use-view';
import { viewReport, type ReportView } from '@/services/report';

export type { ReportRow, ReportView } from '@/services/report';

export const useReport = (): ReportView | undefined => useView(keys.report, viewReport);
