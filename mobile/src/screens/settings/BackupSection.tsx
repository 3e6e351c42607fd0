import { PALETTE } from '@room-based-chore/core';
import { useState } from 'react';
import { ActionRow } from '@/components/settings/Row';
import { Section } from '@/components/settings/Section';
import { Remark } from '@/components/ui/Remark';
import { useAppState, useHome, useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useRestore } from '@/hooks/useRestore';
import { t } from '@/locales';
import { sentences } from '@/locales/phrases';
import { handOverFile } from '@/services/device/files';
import { RecentlyDeletedSheet } from './RecentlyDeletedSheet';

export function BackupSection() {
  const { backups } = useServices();
  const { open } = useSheets();
  const { restore, busy, error } = useRestore((backup) => open(<RecentlyDeletedSheet backup={backup} />));
  const hasCode = useHome((home) => home.membership.joinCode !== null);
  const news = useAppState((state) => state.restoreNews);
  const [saving, setSaving] = useState<'savedToFolder' | 'notSaved' | null>(null);

  function save() {
    const file = backups.make();
    setSaving(null);
    if (!file) return;
    handOverFile(file.name, file.text).then(
      (isInFolder) => isInFolder && setSaving('savedToFolder'),
      () => setSaving('notSaved'),
    );
  }

  const footer = (
    <>
      <Remark text={error ?? (saving === 'notSaved' && t('backup.notSaved'))} isError />
      <Remark text={saving === 'savedToFolder' ? t('backup.savedToFolder') : (news ?? false)} />
      <Remark text={sentences(t('backup.note'), hasCode && t('backup.holdsCode'))} />
    </>
  );
  return (
    <Section title={t('backup.section')} footer={footer}>
      <ActionRow icon="download-outline" color={PALETTE.indigo} label={t('backup.save')} onPress={save} />
      <ActionRow
        icon="folder-open-outline"
        color={PALETTE.mustard}
        label={t('backup.restore')}
        busy={busy}
        onPress={restore}
      />
      <ActionRow
        icon="arrow-undo-outline"
        color={PALETTE.slate}
        label={t('deleted.title')}
        onPress={() => open(<RecentlyDeletedSheet />)}
      />
    </Section>
  );
}
