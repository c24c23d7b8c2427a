import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {memo, type ReactNode} from 'react';
import {Text as NativeText, type TextProps, type TextStyle} from 'react-native';
import {tokenOf, type Tint} from '@/shared/theme/tones';
import {useColors} from '@/shared/theme/useColors';

const variants = {
  figure: 'text-5xl font-bold leading-[3.5rem]',
  heading: 'text-2xl font-bold',
  title: 'text-lg font-bold leading-6',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  caption: 'text-sm',
};

// Times and readings line up, and a running timer does not wobble.
const evenDigits: TextStyle['fontVariant'] = ['tabular-nums'];

/** Small text in the header, which has no room to grow. */
export const headerCaption = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
  className: 'shrink text-[14px] leading-[20px]',
};

export const headerHeading = {
  role: 'heading',
  variant: 'title',
  on: 'brand',
  maxFontSizeMultiplier: 1.3,
  className: 'text-[18px] leading-[22px]',
} as const;

interface Props extends TextProps, Tint {
  variant?: keyof typeof variants;
}

/** All text in the app. It follows the system's text size, and takes its colour from `tone` or `on`, never from a class. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  on,
  className,
  style,
  ...props
}: Props): ReactNode {
  const color = useColors()[tokenOf({tone, on})];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(variants[variant], className)}
      style={[{color, fontVariant: evenDigits}, style]}
      {...props}
    />
  );
});
