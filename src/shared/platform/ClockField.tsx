import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {currentLanguage} from '@/shared/i18n/i18n';
import {useColors, useScheme} from '@/shared/theme/useColors';
import {BottomSheet} from '@/shared/ui/BottomSheet';
import {Button} from '@/shared/ui/Button';
import {FieldButton} from '@/shared/ui/FieldButton';
import {clockFace, clockFormats, type ClockFieldProps} from './clockValue';

/** Regions with a 24-hour clock, as on the sheet. */
const iosLocales = {en: 'en-GB', nl: 'nl-BE', fr: 'fr-BE'};

/** The system's picker: a dialog on Android, and in a sheet on iOS. */
export function ClockField({
  mode,
  value,
  onChange,
  ...field
}: ClockFieldProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';

  const choose = (date: Date): void => {
    setDraft(null);
    const chosen = dayjs(date).format(clockFormats[mode]);
    if (chosen !== value) onChange(chosen);
  };

  const open = (): void => {
    // A time is shown on a date without a clock change.
    const start = (
      value ? dayjs(isDate ? value : `2020-01-01T${value}`) : dayjs()
    ).toDate();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
        onValueChange: (_event, date) => choose(date),
      });
    } else {
      setDraft(start);
    }
  };

  return (
    <>
      <FieldButton {...field} {...clockFace(mode, value)} onPress={open} />
      {draft && (
        <BottomSheet open title={field.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            testID="system-picker"
            mode={mode}
            value={draft}
            display={isDate ? 'inline' : 'spinner'}
            locale={iosLocales[currentLanguage()]}
            themeVariant={scheme}
            accentColor={colors['brand-ink']}
            style={{alignSelf: 'center'}}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button label={t('common.done')} onPress={() => choose(draft)} />
        </BottomSheet>
      )}
    </>
  );
}
