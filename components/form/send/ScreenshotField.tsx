import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { radii } from '@/constants/theme';
import { useScreenshotUpload } from '@/hooks/useScreenshotUpload';
import { getErrorMessage } from '@/utils/api/errors';

interface ScreenshotFieldProps {
  name: string;
  centreId: string;
}

export function ScreenshotField({ name, centreId }: ScreenshotFieldProps) {
  const { t } = useTranslation();
  const [{ value }, { error }, { setValue }] = useField<string | null>(name);
  const upload = useScreenshotUpload(centreId, (screenshotId) => void setValue(screenshotId));

  return (
    <FieldFrame
      label={t('sends.screenshot.label')}
      hint={t('sends.screenshot.hint')}
      error={upload.error ? getErrorMessage(upload.error) : error}
    >
      {value ? (
        <ListGroup>
          <ListRow
            leading={
              upload.data ? (
                <Image source={{ uri: upload.data.uri }} style={styles.thumbnail} />
              ) : (
                <IconTile icon="image-outline" tone="info" />
              )
            }
            title={t('sends.screenshot.attached')}
            subtitle={t('sends.screenshot.sentOnConfirm')}
            action={
              <IconButton
                icon="close"
                variant="plain"
                accessibilityLabel={t('sends.screenshot.remove')}
                onPress={() => void setValue(null)}
              />
            }
          />
        </ListGroup>
      ) : (
        <Button
          label={t('sends.screenshot.add')}
          icon="image-plus"
          variant="outline"
          loading={upload.isPending}
          onPress={() => upload.mutate()}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile },
});
