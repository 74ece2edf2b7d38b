import { Button } from './Button';
import { ButtonRow, buttonRowStyles } from './ButtonRow';

interface DialogActionsProps {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

export function DialogActions({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive = false,
  isConfirmDisabled,
}: DialogActionsProps) {
  return (
    <ButtonRow>
      <Button
        label={cancelLabel}
        variant="neutral"
        onPress={onCancel}
        style={buttonRowStyles.item}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
        style={buttonRowStyles.item}
      />
    </ButtonRow>
  );
}
