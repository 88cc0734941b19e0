import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { Overlay } from './Overlay';

/** Asks for confirmation. It cannot be dismissed while `isPending`. */
export function Dialog({ isOpen, ...panelProps }: DialogPanelProps & { isOpen: boolean }) {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.isPending ? undefined : panelProps.onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}
