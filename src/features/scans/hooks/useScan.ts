import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { updateScanName, type ScanJob } from '../../../api/endpoints/scans';
import { useToday } from '../../../hooks/useToday';
import type { PickedFile } from '../../../services/types';
import { useSessionStore } from '../../../store/sessionStore';
import { useApi } from '../../../sync/SessionProvider';
import { useUserValue } from '../../../sync/useUserValue';
import { discardScan, readSchedule } from '../readSchedule';

export interface ScheduleFile extends PickedFile {
  isPhoto: boolean;
}

export interface ScanResult {
  job: ScanJob;
  /** The name whose shifts `job` proposes. */
  name: string;
}

export interface Scan {
  /** Undefined until the user picks a file. */
  file: ScheduleFile | undefined;
  isUploaded: boolean;
  error: Error | null;
  result: ScanResult | undefined;
  start(file: ScheduleFile): void;
  /** Cancels any reading and goes back to having no file. */
  clearScan(): void;
  /** Proposes the shifts of `name`, and remembers it for later scans if it has any. */
  chooseName(name: string): Promise<void>;
}

export function useScan(): Scan {
  const api = useApi();
  const today = useToday();
  const displayName = useSessionStore(state => state.account?.displayName ?? '');
  const [scheduleName = displayName, setScheduleName] = useUserValue<string>('scheduleName');
  const controllerRef = useRef<AbortController>(null);
  const [isUploaded, setIsUploaded] = useState(false);
  const [renamedResult, setRenamedResult] = useState<ScanResult>();

  const reading = useMutation({
    async mutationFn(file: ScheduleFile): Promise<ScanResult> {
      controllerRef.current = new AbortController();
      const job = await readSchedule(
        api,
        { file, name: scheduleName, referenceDate: today },
        { controller: controllerRef.current, onUploaded: () => setIsUploaded(true) },
      );
      if (job.proposals.length === 0 && scheduleName !== displayName) {
        // The remembered spelling may be that of another hospital's schedule.
        return { job: await updateScanName(api, job.id, displayName), name: displayName };
      }
      return { job, name: scheduleName };
    },
  });
  const jobId = reading.data?.job.id;

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => (jobId ? () => discardScan(api, jobId) : undefined), [api, jobId]);

  function clearScan() {
    controllerRef.current?.abort();
    reading.reset();
    setIsUploaded(false);
    setRenamedResult(undefined);
  }

  return {
    file: reading.variables,
    isUploaded,
    error: reading.error,
    result: renamedResult ?? reading.data,
    clearScan,
    start(file) {
      clearScan();
      reading.mutate(file);
    },
    async chooseName(name) {
      if (jobId) {
        const job = await updateScanName(api, jobId, name);
        setRenamedResult({ job, name });
        if (job.proposals.length > 0) {
          await setScheduleName(name);
        }
      }
    },
  };
}
