import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/lib/refusals/describeError';
import { send } from '@/lib/send';
import { shareWorkbook } from '@/lib/shareWorkbook';
import { showToast } from '@/store/toast';
import type { InputOf } from '@contracts/contract';
import { LIMITS } from '@contracts/limits';
import { salesReport } from '@contracts/reports';

import { reportSheets } from './reportSheets';

/** Asks again, because the file lists far more products than the screen. */
async function exportReport(filter: InputOf<typeof salesReport>) {
  const report = await send(salesReport, { ...filter, products: LIMITS.reportProducts });
  await shareWorkbook(`bao-cao_${report.from}_${report.to}`, reportSheets(report));
}

export const useReportExport = () =>
  useMutation({ mutationFn: exportReport, onError: (error) => showToast(describeError(error)) });
