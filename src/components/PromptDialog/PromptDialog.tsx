import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useCommand } from '../../queries/useCommand';
import { getUserMessage } from '../../utils/userError';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

interface PromptDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  fieldLabel: string;
  fieldType?: keyof typeof FIELD_PROPS;
  initialValue?: string;
  confirmLabel: string;
  /** The dialog closes when this resolves. A rejection is shown beside the field. */
  onSubmit: (value: string) => Promise<unknown>;
  onClose: () => void;
}

const FIELD_PROPS = {
  text: {},
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  secret: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
} as const;

/** A dialog that asks for one line of text. */
export function PromptDialog({
  fieldLabel,
  fieldType = 'text',
  initialValue = '',
  onSubmit,
  children,
  ...dialogProps
}: PromptDialogProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  const submission = useCommand({
    mutationFn: () => onSubmit(value),
    onSuccess: () => dialogProps.onClose(),
    meta: { rendersError: true },
  });

  return (
    <Dialog {...dialogProps} isConfirming={submission.isPending} onConfirm={submission.mutate}>
      <TextField
        {...FIELD_PROPS[fieldType]}
        label={fieldLabel}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={() => submission.mutate()}
        errorMessage={submission.error && getUserMessage(submission.error)}
        autoFocus
      />
      {children}
    </Dialog>
  );
}
