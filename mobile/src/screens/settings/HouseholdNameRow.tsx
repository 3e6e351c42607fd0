import { PALETTE, type Problem } from '@room-based-chore/core';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Row } from '../../components/settings/Row';
import { GuardedInput } from '../../components/taps/GuardedInput';
import { useHome, useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { t } from '../../locales';
import { problemText } from '../../locales/phrases';
import { size, type, useTextScale } from '../../theme';

/** Saves as it is typed. Text that can't be a name leaves the name that there was before the typing began. */
export function HouseholdNameRow() {
  const { actions } = useServices();
  const { colors } = useTheme();
  const width = 110 * useTextScale();
  const name = useHome((home) => home.household.record.name) ?? '';
  const [typing, setTyping] = useState<{ text: string; nameBefore: string; problem?: Problem } | null>(null);

  function change(text: string) {
    const nameBefore = typing?.nameBefore ?? name;
    const problem = actions.renameHousehold(text)?.name;
    if (problem) actions.renameHousehold(nameBefore);
    setTyping({ text, nameBefore, problem });
  }

  return (
    <Row
      icon="home-outline"
      color={PALETTE.orange}
      label={t('settings.householdName')}
      error={problemText(typing?.problem)}
    >
      <GuardedInput style={[styles.slot, { width }]}>
        <TextInput
          aria-label={t('settings.householdName')}
          value={typing?.text ?? name}
          onChangeText={change}
          onBlur={() => typing?.problem ?? setTyping(null)}
          returnKeyType="done"
          style={[styles.input, { color: colors.grey }]}
        />
      </GuardedInput>
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1 },
  input: {
    minHeight: size.touch,
    textAlign: 'right',
    fontSize: type.body.style.fontSize,
  },
});
