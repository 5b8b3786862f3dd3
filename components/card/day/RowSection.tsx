import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Tone } from '@/constants/theme';

interface RowSectionProps {
  title?: string;
  tone?: Tone;
  /** True inside another card, where the rows need no card of their own. */
  isEmbedded?: boolean;
  children: ReactNode;
}

/** A titled group of rows. It draws nothing when there are no rows. */
export function RowSection({ title, tone, isEmbedded, children }: RowSectionProps) {
  if (Children.toArray(children).length === 0) return null;
  if (isEmbedded) {
    return (
      <View>
        {title ? <SectionHeading title={title} /> : null}
        {children}
      </View>
    );
  }
  return (
    <Section title={title}>
      <ListGroup tone={tone}>{children}</ListGroup>
    </Section>
  );
}
