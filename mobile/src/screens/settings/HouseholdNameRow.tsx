import type { Problem } from '@room-based-chore/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { useHome, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { space } from '@/theme';

/** Saves as it is typed. Text that can't be a name leaves the name that there was before the typing began. */
export function HouseholdNameRow() {
  const { actions } = useServices();
  const name = useHome((home) => home.household.record.name) ?? '';
  const [typing, setTyping] = useState<{ text: string; nameBefore: string; problem?: Problem } | null>(null);

  function change(text: string) {
    const nameBefore = typing?.nameBefore ?? name;
    const problem = actions.renameHousehold(text)?.name;
    if (problem) actions.renameHousehold(nameBefore);
    setTyping({ text, nameBefore, problem });
  }

  return (
    <View style={styles.row}>
      <TextField
        label={t('settings.householdName')}
        value={typing?.text ?? name}
        onChangeText={change}
        onBlur={() => typing?.problem ?? setTyping(null)}
        returnKeyType="done"
        error={problemText(typing?.problem)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md, paddingTop: space.sm } });
