import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dayLimits} from '@/domain/day/records';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import type {OdometerEntry} from '../model/useOdometerEntry';
import {Keypad} from './Keypad';

/** The line for the hint keeps room for a refusal, so that the keys stay where they are. */
export function OdometerPad({entry}: {entry: OdometerEntry}): ReactNode {
  const {t} = useTranslation();
  return (
    <Keypad
      label={t('day.odometer.label')}
      unit="km"
      max={dayLimits.odometer}
      digits={entry.digits}
      onChange={entry.setDigits}>
      <View className="min-h-11 flex-row items-center gap-2">
        {entry.error ? (
          <Text
            testID="odometer-error"
            variant="label"
            tone="danger"
            role="alert"
            aria-live="polite"
            className="flex-1">
            {entry.error}
          </Text>
        ) : (
          <Text
            testID="odometer-hint"
            variant="caption"
            tone="muted"
            className="flex-1 text-center">
            {entry.hint}
          </Text>
        )}
        {entry.reportAsWrong && (
          <Tappable
            testID="odometer-report"
            className="min-h-11 w-[6.5rem] max-w-[50%] justify-center rounded-xl bg-warning px-2"
            onPress={entry.reportAsWrong}>
            <Text variant="label" on="warning" className="text-center">
              {t('day.odometer.report')}
            </Text>
          </Tappable>
        )}
      </View>
    </Keypad>
  );
}
