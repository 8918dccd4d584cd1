import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { type CredentialFields, type Credentials, parseCredentials } from '../../sync/credentials';
import type { ServiceType } from '../../sync/serviceTypes';

type FormAction = 'test' | 'submit';

export type FieldErrors = Partial<Record<keyof CredentialFields, string[]>>;

interface CredentialsFormState {
  /** Empty until the first attempt. */
  fieldErrors: FieldErrors;
  request: UseMutationResult<unknown, Error, { action: FormAction; credentials: Credentials }>;
  /** Not null while the user is asked whether to send the password over http. */
  httpWarning: { onConfirm: () => void; onClose: () => void } | null;
  startAction: (action: FormAction) => void;
}

export function useCredentialsForm(
  type: ServiceType,
  fields: CredentialFields,
  submitCredentials: (credentials: Credentials) => Promise<unknown>,
): CredentialsFormState {
  const { sync } = useServices();
  const [hasAttempted, setHasAttempted] = useState(false);
  const [confirmedHttpUrl, setConfirmedHttpUrl] = useState<string | null>(null);
  const [unconfirmedAction, setUnconfirmedAction] = useState<FormAction | null>(null);
  const request: CredentialsFormState['request'] = useCommand({
    mutationFn: ({ action, credentials }) =>
      action === 'test' ? sync.testCredentials(credentials) : submitCredentials(credentials),
    meta: { rendersError: true },
    // The mutation cache would otherwise hold the password after the form closes.
    gcTime: 0,
  });
  const { data: credentials, error } = parseCredentials(type, fields);

  function startAction(action: FormAction): void {
    setHasAttempted(true);
    if (!credentials || request.isPending) return;
    const { serverUrl } = credentials;
    const needsWarning = serverUrl?.startsWith('http:') && serverUrl !== confirmedHttpUrl;
    if (needsWarning) setUnconfirmedAction(action);
    else request.mutate({ action, credentials });
  }

  function confirmHttp(): void {
    if (!credentials || !unconfirmedAction) return;
    setConfirmedHttpUrl(credentials.serverUrl);
    setUnconfirmedAction(null);
    request.mutate({ action: unconfirmedAction, credentials });
  }

  return {
    fieldErrors: hasAttempted && error ? error.flatten().fieldErrors : {},
    request,
    httpWarning: unconfirmedAction && {
      onConfirm: confirmHttp,
      onClose: () => setUnconfirmedAction(null),
    },
    startAction,
  };
}
