import { PALETTE } from '@room-based-chore/core';
import { useState } from 'react';
import { ActionRow } from '@/components/settings/Row';
import { Section } from '@/components/settings/Section';
import { Remark } from '@/components/ui/Remark';
import { useHome, useServices } from '@/context/ServicesContext';
import { useRestore } from '@/hooks/useRestore';
import { t } from '@/locales';
import { sentences } from '@/locales/phrases';
import { handOverFile } from '@/services/device/files';

export function BackupSection() {
  const { backups } = useServices();
  const { restore, error } = useRestore();
  const hasCode = useHome((home) => home.membership.joinCode !== null);
  const [saveFailed, setSaveFailed] = useState(false);

  function save() {
    const file = backups.make();
    setSaveFailed(false);
    if (file) handOverFile(file.name, file.text).catch(() => setSaveFailed(true));
  }

  const footer = (
    <>
      <Remark text={error ?? (saveFailed && t('backup.notSaved'))} isError />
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
        onPress={restore}
      />
    </Section>
  );
}
