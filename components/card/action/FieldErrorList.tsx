import { Callout } from '@/components/ui/Callout';

interface FieldErrorListProps {
  errors: readonly { message: string }[];
}

export function FieldErrorList({ errors }: FieldErrorListProps) {
  const messages = new Set(errors.map((error) => error.message));

  return [...messages].map((message) => <Callout key={message} tone="danger" text={message} />);
}
