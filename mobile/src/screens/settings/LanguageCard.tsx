import { SelectField } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '@/locales/languageList';

const OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }));

export function LanguageCard({ language }: { language: LanguageCode }) {
  const { choose } = useServices().language;
  const chosen = useAppState(({ settings }) => settings.language);
  return (
    <Card>
      <SelectField
        label={t('settings.language')}
        options={OPTIONS}
        value={chosen ?? language}
        onChange={choose}
      />
    </Card>
  );
}
