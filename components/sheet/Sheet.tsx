import { SheetModal, type SheetModalProps } from './SheetModal';

interface SheetProps extends SheetModalProps {
  isOpen: boolean;
}

/** A bottom sheet sized to its content. `children` render in a portal, outside the caller's contexts. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <SheetModal {...props} /> : null;
}
