import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetModal, type SheetModalProps } from './SheetModal';

interface SheetProps extends Omit<SheetModalProps, 'accessibilityLabel'>, SheetContentProps {
  isOpen: boolean;
}

/** A bottom sheet sized to its content. `children` render in a portal, outside the caller's contexts. */
export function Sheet({ isOpen, title, subtitle, footer, children, ...modalProps }: SheetProps) {
  if (!isOpen) return null;

  return (
    <SheetModal accessibilityLabel={title} {...modalProps}>
      <SheetContent title={title} subtitle={subtitle} footer={footer}>
        {children}
      </SheetContent>
    </SheetModal>
  );
}
