import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Delete from 'lucide-react-native/icons/delete';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {formatNumber} from '@/shared/i18n/format';
import {inputFrame} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {useIsOnItsSide} from '../model/useIsOnItsSide';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const TALL_SCREEN = 740;

interface Props {
  label: string;
  digits: string;
  onChange: (digits: string) => void;
  /** Digits that would pass it are ignored. */
  max: number;
  unit?: string;
  /** Shown between the number and the keys. */
  children?: ReactNode;
}

/** A whole number with keys big enough for a gloved thumb. */
export function Keypad({
  label,
  digits,
  onChange,
  max,
  unit,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const sideBySide = useIsOnItsSide();
  const keyClasses = cn(
    'flex-1 items-center justify-center rounded-xl bg-neutral-soft',
    height >= TALL_SCREEN ? 'h-[72px]' : 'h-[52px]',
  );

  const digitKey = (digit: string): ReactNode => (
    <Tappable
      key={digit}
      testID={`keypad-${digit}`}
      className={keyClasses}
      onPress={() => {
        const typed = Number(digits + digit);
        if (typed <= max) onChange(String(typed));
      }}>
      <Text
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="text-[28px] leading-[34px]">
        {digit}
      </Text>
    </Tappable>
  );

  return (
    <View className={sideBySide ? 'flex-row gap-4' : 'gap-1.5'}>
      <View className={cn('gap-1.5', sideBySide && 'flex-1')}>
        <View className={inputFrame(null)} aria-live="polite">
          {digits === '' ? (
            <Text tone="muted" numberOfLines={1} className="flex-1">
              {label}
            </Text>
          ) : (
            <Text
              testID="keypad-value"
              variant="heading"
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-right text-[32px] leading-[40px]">
              {formatNumber(Number(digits))}
            </Text>
          )}
          {!!unit && <Text tone="muted">{unit}</Text>}
        </View>
        {children}
      </View>
      <View
        role="group"
        aria-label={label}
        className={cn('gap-1.5', sideBySide && 'flex-1')}>
        {DIGIT_ROWS.map(row => (
          <View key={row[0]} className="flex-row gap-1.5">
            {row.map(digitKey)}
          </View>
        ))}
        <View className="flex-row gap-1.5">
          <Tappable
            testID="keypad-clear"
            className={keyClasses}
            onPress={() => onChange('')}>
            <Text
              variant="strong"
              maxFontSizeMultiplier={1.3}
              className="text-[16px]">
              {t('day.keypad.clear')}
            </Text>
          </Tappable>
          {digitKey('0')}
          <Tappable
            testID="keypad-backspace"
            aria-label={t('day.keypad.backspace')}
            className={keyClasses}
            onPress={() => onChange(digits.slice(0, -1))}>
            <Icon as={Delete} size={28} />
          </Tappable>
        </View>
      </View>
    </View>
  );
}
