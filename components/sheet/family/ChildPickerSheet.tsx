import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NameSearchField } from '@/components/card/family/NameSearchField';
import { SearchProvider } from '@/components/card/family/SearchProvider';
import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { toggleIds } from '@/utils/toggleIds';

import { ChildOptions } from './ChildOptions';

interface ChildPickerSheetProps {
  title: string;
  centreId: string;
  initialIds: string[];
  allowsMultiple?: boolean;
  /** Receives the selection however the sheet is closed. */
  onClose: (childIds: string[]) => void;
}

export function ChildPickerSheet({
  title,
  centreId,
  initialIds,
  allowsMultiple,
  onClose,
}: ChildPickerSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const query = useApiQuery('/contacts', { query: { centreId } });
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function handlePress(childIds: string[]) {
    if (allowsMultiple) setSelectedIds(toggleIds(selectedIds, childIds));
    else onClose(childIds);
  }

  return (
    <Sheet isOpen onClose={() => onClose(selectedIds)}>
      {/* minHeight keeps the search field in place while the results shrink. */}
      <View style={[styles.content, { minHeight: height }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <Button
            label={t(allowsMultiple ? 'common.done' : 'common.close')}
            variant={allowsMultiple ? 'primary' : 'text'}
            size="compact"
            onPress={() => onClose(selectedIds)}
          />
        </View>
        <SearchProvider>
          <NameSearchField placeholder={t('families.search.placeholders.children')} />
          <QueryContent query={query}>
            {(reports) => (
              <ChildOptions
                sheets={reports.flatMap(({ sheets }) => sheets)}
                selectedIds={selectedIds}
                allowsMultiple={allowsMultiple}
                onPress={handlePress}
              />
            )}
          </QueryContent>
        </SearchProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
