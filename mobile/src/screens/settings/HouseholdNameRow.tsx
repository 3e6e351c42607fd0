import { cutToLength, LIMITS, type Problem, tidyName } from '@room-based-chore/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { useHome, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { space } from '@/theme';

interface Typing {
  text: string;
  /** What was saved for that text. If the name is anything else, someone else has changed it since. */
  saved: string;
  nameBefore: string;
  problem?: Problem;
}

/** Saves as it is typed, so the field shows what is saved. An empty field keeps the name that there was. */
export function HouseholdNameRow() {
  const { actions } = useServices();
  const name = useHome((home) => home.household.record.name) ?? '';
  const [lastTyping, setTyping] = useState<Typing | null>(null);
  const typing = lastTyping?.saved === name ? lastTyping : null;

  function change(typed: string) {
    const nameBefore = typing?.nameBefore ?? name;
    const whole = tidyName(typed);
    const fitting = cutToLength(whole, LIMITS.householdName);
    const saved = fitting || nameBefore;
    actions.renameHousehold(saved);
    if (fitting === whole)
      setTyping({ text: typed, saved, nameBefore, problem: whole ? undefined : { kind: 'emptyName' } });
    else
      setTyping({
        text: fitting,
        saved,
        nameBefore,
        problem: { kind: 'wasCut', limit: LIMITS.householdName },
      });
  }

  return (
    <View style={styles.row}>
      <TextField
        label={t('settings.householdName')}
        value={typing?.text ?? name}
        onChangeText={change}
        onBlur={() => setTyping(typing?.problem?.kind === 'wasCut' ? { ...typing, nameBefore: name } : null)}
        returnKeyType="done"
        error={problemText(typing?.problem)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md, paddingTop: space.sm } });
