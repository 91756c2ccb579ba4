import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters } from '@vpr/shared/core';
import { BIO_MAX_LENGTH, pageSettingsSchema, type PageSettings } from '@vpr/shared/pages';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Loaded,
  Notice,
  Row,
  Screen,
  SectionHeader,
  Switch,
  Text,
  TextField,
  toast,
} from '@/components/ui';
import { showRefusal } from '@/features/account/form-refusal';
import { useMe } from '@/features/account/me';
import { useLeaveGuard } from '@/features/shell/leave-guard';
import { links } from '@/platform/links';
import { openPage, pageUrl } from './page-link';
import { PagePreview } from './page-preview';
import { savePageSettings, usePageSettings } from './page-settings';

export function PublicPageScreen(): ReactNode {
  const settings = usePageSettings();
  const form = useForm<PageSettings>({
    resolver: zodResolver(pageSettingsSchema),
    mode: 'onChange',
    defaultValues: settings.data ?? { visible: false, bio: '' },
    values: settings.data,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const bio = useWatch({ control, name: 'bio' }).trim();
  useLeaveGuard(isDirty);

  const submit = form.handleSubmit((values) =>
    savePageSettings(values).then(
      (outcome) => {
        form.reset(values, { keepDirtyValues: false });
        if (outcome === 'queued')
          toast.info('Saved here. Your page changes when you are back online.');
        else toast.success(values.visible ? 'Your page is public' : 'Your page is hidden');
      },
      (error: unknown) => showRefusal(form, error),
    ),
  );

  return (
    <Screen
      title="Public page"
      back="/profile"
      width="form"
      banner={errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      footer={
        <Button
          label="Save"
          size="large"
          disabled={!isDirty}
          busy={isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <Loaded query={settings}>
        {({ visible }) => (
          <>
            <Card>
              <Controller
                control={control}
                name="visible"
                render={({ field }) => (
                  <Switch
                    label="Show my page"
                    hint="Anyone with the link can see it. Hiding it changes no ranking."
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
              {visible && <PageAddress />}
            </Card>
            <Controller
              control={control}
              name="bio"
              render={({ field, fieldState }) => (
                <TextField
                  label="Bio"
                  multiline
                  placeholder="Your gym, your next meet, your goal"
                  hint={`${countCharacters(bio)} of ${BIO_MAX_LENGTH} characters`}
                  error={fieldState.error?.message}
                  value={field.value}
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                />
              )}
            />
            <SectionHeader title="Preview" />
            <PagePreview bio={bio} />
            <Text variant="small" color="faint">
              The page shows no video, email or bodyweight, though a bodyweight can be worked out
              from a score and a total.
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function PageAddress(): ReactNode {
  const { handle } = useMe().user;
  const url = pageUrl(handle);
  const share = (): void => {
    links.share(url).then(
      (outcome) => outcome === 'copied' && toast.success('Link copied'),
      () => toast.error('The link could not be shared. Select the address and copy it.'),
    );
  };
  return (
    <>
      <Text selectable variant="small" color="muted">
        {url}
      </Text>
      <Row>
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={share}
          style={styles.half}
        />
        <Button
          label="Open page"
          icon="open-outline"
          variant="secondary"
          onPress={() => openPage(handle)}
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
