import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCentrePermission } from '@/hooks/useCentrePermission';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMemberships } from '@/hooks/useMemberships';

import { BalanceDirectory } from './BalanceDirectory';
import { ChildDirectory } from './ChildDirectory';
import { NameSearchField } from './NameSearchField';
import { SearchProvider } from './SearchProvider';
import { SendButtons } from './SendButtons';

const VIEWS = ['children', 'balances'] as const;

interface FamilyDirectoryProps {
  /** Undefined under "All my centres". */
  centreId?: string;
  initialView: (typeof VIEWS)[number];
}

export function FamilyDirectory({ centreId, initialView }: FamilyDirectoryProps) {
  const { t } = useTranslation();
  const [view, setView] = useState(initialView);
  const canSeeBalances = useCentrePermission(centreId, 'balances');
  const membership = useMemberships().find(({ centre }) => centre.id === centreId);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isLargeText = useIsLargeText();
  // Each contact sheet has the same buttons, so they give way when the list is short of height.
  const hasSendButtons = view === 'children' && !isKeyboardVisible && !isLargeText;
  const Directory = view === 'balances' ? BalanceDirectory : ChildDirectory;

  return (
    <SearchProvider>
      <Directory
        centreId={centreId}
        title={t('families.title')}
        subtitle={membership?.centre.name ?? t('centres.all')}
        toolbar={
          <>
            {canSeeBalances && (
              <SegmentedControl
                accessibilityLabel={t('families.views.label')}
                options={VIEWS.map((value) => ({ value, label: t(`families.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
            <NameSearchField placeholder={t(`families.search.placeholders.${view}`)} />
          </>
        }
        footer={hasSendButtons && <SendButtons centreId={centreId} />}
      />
    </SearchProvider>
  );
}
