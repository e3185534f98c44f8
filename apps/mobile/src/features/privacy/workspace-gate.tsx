import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Fragment, lazy, Suspense, useEffect, useRef, type ReactNode } from 'react';
import { openWorkspace, useWorkspace } from '@/data/workspace';
import { sweepBackupFiles } from '@/device/backup-files';
import { OpenError } from '@/domain/sql-connection';

// It brings the backup code with it, which an ordinary launch does not need.
const RecoveryScreen = lazy(async () => ({ default: (await import('./recovery-screen')).RecoveryScreen }));

/** An import remounts every screen, which drops their forms without a question, and then closes them all. */
function AfreshOnImport({ children }: { children: ReactNode }) {
  const imports = useWorkspace((workspace) => workspace.imports);
  const atMount = useRef(imports);
  useEffect(() => {
    if (imports !== atMount.current) router.replace('/');
  }, [imports]);
  return <Fragment key={imports}>{children}</Fragment>;
}

/** Shows its children once the store is open, or else why it is not. */
export function WorkspaceGate({ children }: { children: ReactNode }) {
  const opening = useQuery({
    queryKey: ['open'],
    queryFn: () =>
      openWorkspace().then(
        () => 'open' as const,
        (error: unknown) => (error instanceof OpenError ? error.problem : ('unknown' as const)),
      ),
    staleTime: 'static',
  });
  useEffect(() => sweepBackupFiles(), []);

  if (!opening.data) return null;
  if (opening.data === 'open') return <AfreshOnImport>{children}</AfreshOnImport>;
  // A second tap joins the attempt under way, so the store is never opened twice.
  const open = () => opening.refetch({ cancelRefetch: false });
  return (
    <Suspense>
      <RecoveryScreen problem={opening.data} open={open} />
    </Suspense>
  );
}
