import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useAskAssistant } from '@/hooks/useAskAssistant';
import type { Schema } from '@/utils/api/types';

import { ExampleRow } from './ExampleRow';

interface CapabilityListProps {
  groups: Schema<'CapabilityGroup'>[];
}

export function CapabilityList({ groups }: CapabilityListProps) {
  const { t } = useTranslation();
  const askAssistant = useAskAssistant();
  const [selectedGroup, setSelectedGroup] = useState<string>();
  const visibleGroups = groups.filter(({ group }) => !selectedGroup || group === selectedGroup);

  return (
    <>
      <ChipRow>
        <Chip
          label={t('capabilities.allGroups')}
          selected={!selectedGroup}
          onPress={() => setSelectedGroup(undefined)}
        />
        {groups.map(({ group }) => (
          <Chip
            key={group}
            label={t(`capabilities.groups.${group}`)}
            selected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ChipRow>
      <Callout title={t('capabilities.noticeTitle')} text={t('capabilities.noticeText')} />
      {visibleGroups.map(({ group, capabilities }) => (
        <Section key={group} title={t(`capabilities.groups.${group}`)}>
          <ListGroup>
            {capabilities.flatMap(({ tool, title, examples }) =>
              examples.map((text) => (
                <ExampleRow
                  key={text}
                  tool={tool}
                  title={title}
                  text={text}
                  onSend={askAssistant}
                />
              )),
            )}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
