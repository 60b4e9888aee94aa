import { keys } from '@/hooks/app/query-keys';
import { useView } from '@/hooks/app/use-view';
import { viewReport, type ReportView } from '@/services/report-view';

export type { ReportRow, ReportView, UnfinishedRow } from '@/services/report-view';

export const useReport = (): ReportView | undefined => useView(keys.report, viewReport);
