import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { buildReport, type ReportOptions } from '@/workflows/report/buildReport';

import { useServices } from '../app/useServices';

/** Builds the report, then shares or prints it. */
export function usePrintReport(): UseMutationResult<void, Error, ReportOptions> {
  const { database, printer } = useServices();
  return useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async (options) => printer.printDocument(await buildReport(database, options)),
    onError: (error) => console.warn('Report failed:', error),
  });
}
