import { use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { RecordsState } from '../../services/records/RecordService';
import { ErrorHandlerContext } from '../errors';
import { useServices } from './useServices';

/** The saved records, which the first use loads. */
export function useRecords(): RecordsState {
  const { records } = useServices();
  const showError = use(ErrorHandlerContext);
  useEffect(() => {
    records.loadRecords().catch(showError);
  }, [records, showError]);
  return useStore(records.store);
}
